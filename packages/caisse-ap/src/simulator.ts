import { type AddressInfo, createServer, type Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import {
  type Field,
  fromLatin1,
  readFields,
  toLatin1,
  writeFields,
} from './fields';
import type { Address } from './line';

export const BEHAVIOURS = [
  'approve',
  'decline',
  'red-key',
  'late',
  'split',
  'less',
  'drop',
  'rubbish',
  'hold',
] as const;
export type Behaviour = (typeof BEHAVIOURS)[number];

/** A test number that belongs to no card. Answers carry it whole, on purpose. */
export const SIMULATED_CARD = '4111111111111111';

/** A request that the simulator received. */
export interface Asked {
  /** The request, as it came. */
  text: string;
  amount: number;
  refund: boolean;
  answered: boolean;
  /** Acts on it. Only the first call counts, and `hold` leaves that call to you. */
  answer(behaviour: Behaviour): Promise<void>;
}

export interface SimulatorOptions {
  host?: string;
  /** A free one by default. */
  port?: number;
  /** Used in turn, and the last one from then on. */
  behaviours?: Behaviour[];
  /** The customer's time to present a card. */
  delayMs?: number;
  lateMs?: number;
  onAsked?: (asked: Asked) => void;
}

export interface Simulator {
  address: Address;
  asked: Asked[];
  /** Replaces the behaviours to come. */
  behave(...behaviours: Behaviour[]): void;
  /** The request with this index, once it has come. */
  request(index: number): Promise<Asked>;
  close(): Promise<void>;
}

function answerText(
  request: Map<string, string>,
  behaviour: Behaviour,
  authorisation: string,
): string {
  const echo = (...tags: string[]) =>
    tags.map((tag): Field => [tag, request.get(tag) ?? '']);
  const head = echo('CZ', 'CJ', 'CA');
  if (behaviour === 'red-key') {
    return writeFields([...head, ['AE', '01'], ['AF', '06']]);
  }
  const asked = Number(request.get('CB'));
  const taken = behaviour === 'less' ? Math.ceil(asked / 2) : asked;
  const outcome: Field[] =
    behaviour === 'decline'
      ? [
          ['AE', '01'],
          ['AF', '04'],
        ]
      : [['AE', '10']];
  return writeFields([
    ...head,
    ...outcome,
    ['CB', String(taken).padStart(8, '0')],
    ...echo('CD', 'CE'),
    ['AA', SIMULATED_CARD],
    ['AB', '3012'],
    ['AC', authorisation],
    ['CG', '1999001'],
    ['CI', '2'],
  ]);
}

/** A Caisse-AP terminal on a TCP port. Like many, it leaves the line open. */
export async function startSimulator({
  host = '127.0.0.1',
  port = 0,
  behaviours = ['approve'],
  delayMs = 0,
  lateMs = 75_000,
  onAsked,
}: SimulatorOptions = {}): Promise<Simulator> {
  const asked: Asked[] = [];
  const sockets = new Set<Socket>();
  const arrivals = new Set<() => void>();
  const pause = (ms: number) => sleep(ms, undefined, { ref: false });
  let toCome = [...behaviours];

  async function act(socket: Socket, behaviour: Behaviour, answer: string) {
    if (behaviour === 'drop') return void socket.destroy();
    if (behaviour === 'rubbish') return void socket.end('HTTP/1.1 400 \xff\0?');
    if (behaviour === 'late') await pause(lateMs);
    if (behaviour !== 'split') return void socket.write(toLatin1(answer));

    const acknowledgement = writeFields([
      ['CZ', '0300'],
      ['AE', '11'],
    ]);
    for (const piece of (acknowledgement + answer).match(/.{1,7}/g) ?? []) {
      socket.write(toLatin1(piece));
      await pause(10);
    }
  }

  function receive(socket: Socket, text: string, fields: Map<string, string>) {
    const authorisation = `A${41_207 + asked.length}`;
    const request: Asked = {
      text,
      amount: Number(fields.get('CB')),
      refund: fields.get('CD') === '1',
      answered: false,
      async answer(behaviour) {
        if (request.answered || behaviour === 'hold') return;
        request.answered = true;
        if (delayMs) await pause(delayMs);
        await act(
          socket,
          behaviour,
          answerText(fields, behaviour, authorisation),
        );
      },
    };
    asked.push(request);
    onAsked?.(request);
    for (const wake of arrivals) wake();
    arrivals.clear();
    const next = toCome.length > 1 ? toCome.shift() : toCome[0];
    void request.answer(next ?? 'approve');
  }

  const server = createServer({ noDelay: true }, socket => {
    let text = '';
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
    // A till that hangs up mid-answer is one of the cases under test.
    socket.on('error', () => socket.destroy());
    socket.on('data', bytes => {
      text += fromLatin1(bytes);
      const run = readFields(text);
      const fields = new Map(run.fields);
      if (run.rest === 'rubbish') socket.destroy();
      if (run.rest !== 'none' || !fields.has('CE')) return;
      receive(socket, text, fields);
      text = '';
    });
  });
  await new Promise<void>((resolve, reject) =>
    server.once('error', reject).listen(port, host, resolve),
  );

  return {
    address: { host, port: (server.address() as AddressInfo).port },
    asked,
    behave(...next) {
      toCome = next;
    },
    async request(index) {
      for (;;) {
        const found = asked[index];
        if (found) return found;
        await new Promise<void>(wake => arrivals.add(wake));
      }
    },
    close() {
      for (const socket of sockets) socket.destroy();
      return new Promise(resolve => server.close(() => resolve()));
    },
  };
}
