import { Command } from 'commander';

export const bridgeCommand = new Command('bridge');
