import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';

/** Stands where a receipt printer would: each connection is one job, kept as Latin-1. */
export async function startPrinter() {
  const jobs: string[] = [];
  const server = createServer(socket => {
    let job = '';
    socket.setEncoding('latin1');
    socket.on('data', part => (job += part));
    socket.on('error', () => {});
    socket.on('close', () => jobs.push(job));
  });
  const listen = (port: number) =>
    once(server.listen(port, '127.0.0.1'), 'listening');
  await listen(0);
  const { port } = server.address() as AddressInfo;
  return {
    address: { host: '127.0.0.1', port },
    jobs,
    switchOn: () => listen(port),
    switchOff: () => new Promise(resolve => server.close(resolve)),
  };
}

export const DRAWER_KICK = '\x1bp\x002\xfa';
