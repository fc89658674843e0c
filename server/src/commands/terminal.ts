import { Command } from 'commander';

export const terminalCommand = new Command('terminal');
