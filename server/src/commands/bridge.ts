import { Command } from 'commander';

import { DEFAULT_PRINTER_PORT } from '@consign/domain/bridge/command';
import { DEFAULT_TERMINAL_PORT } from '@consign/domain/card-devices/schemas';

import { readConfig } from '../config';

interface Flags {
  server: string;
  code?: string;
  terminal?: string;
  printer?: string;
}

async function runBridge({ server, code, terminal, printer }: Flags) {
  const { readAddress } = await import('@consign/bridge/addresses');
  const { startBridge } = await import('@consign/bridge/bridge');
  const bridge = await startBridge({
    server,
    code,
    terminal: terminal
      ? readAddress(terminal, DEFAULT_TERMINAL_PORT)
      : undefined,
    printer: printer ? readAddress(printer, DEFAULT_PRINTER_PORT) : undefined,
    dataDir: readConfig().DATA_DIR,
    log: line => console.log(`${new Date().toLocaleTimeString()}  ${line}`),
  });
  await bridge.running;
}

export const bridgeCommand = new Command('bridge')
  .description(
    'Reaches a card terminal or a receipt printer in the shop for the web app. Keeps its state under DATA_DIR.',
  )
  .requiredOption('--server <url>', 'the address of your Consign Till server')
  .option('--code <code>', 'the pairing code from Settings')
  .option('--terminal <host:port>', 'a Caisse-AP card terminal')
  .option('--printer <host:port>', 'an ESC/POS receipt printer')
  .action(runBridge);
