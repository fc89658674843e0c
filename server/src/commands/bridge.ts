import { existsSync } from 'node:fs';
import { homedir } from 'node:os';
import path from 'node:path';

import { Command } from 'commander';

import { DEFAULT_PRINTER_PORT } from '@consign/domain/bridge/command';
import { DEFAULT_TERMINAL_PORT } from '@consign/domain/card-devices/schemas';

import { readConfig } from '../config';

interface Flags {
  server: string;
  code?: string;
  terminal?: string;
  printer?: string;
  rootCertificate?: string;
}

/** Its pairing must be found from any folder, as must one that version 0.1 kept in `data`. */
function dataDir(): string {
  if (process.env.DATA_DIR || existsSync('data/bridge'))
    return readConfig().DATA_DIR;
  return path.join(homedir(), '.consign-till', 'data');
}

async function checkCertificate({ server, rootCertificate: file }: Flags) {
  const { readServerUrl } = await import('@consign/bridge/addresses');
  const link = await import('@consign/bridge/server-link');
  if (file) {
    await link.trustRoot(file).catch((cause: unknown) => {
      throw new Error(`${file} cannot be read as a certificate.`, { cause });
    });
  }
  if (!(await link.hasUnknownRoot(readServerUrl(server)))) return;
  throw new Error(
    file
      ? `The certificate of ${server} does not come from ${file}.`
      : `This computer does not know the certificate of ${server}. Add --root-certificate FILE, with a copy of the server’s root.crt.`,
  );
}

async function runBridge(flags: Flags) {
  const { server, code, terminal, printer } = flags;
  await checkCertificate(flags);
  const { readAddress } = await import('@consign/bridge/addresses');
  const { startBridge } = await import('@consign/bridge/bridge');
  const bridge = await startBridge({
    server,
    code,
    terminal: terminal
      ? readAddress(terminal, DEFAULT_TERMINAL_PORT)
      : undefined,
    printer: printer ? readAddress(printer, DEFAULT_PRINTER_PORT) : undefined,
    dataDir: dataDir(),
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
  .option(
    '--root-certificate <file>',
    'the root of a server that has no public certificate',
  )
  .action(runBridge);
