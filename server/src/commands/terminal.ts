import { createInterface } from 'node:readline';

import { Command, InvalidArgumentError } from 'commander';

import {
  type Behaviour,
  BEHAVIOURS,
  startSimulator,
} from '@consign/caisse-ap/simulator';
import { DEFAULT_TERMINAL_PORT } from '@consign/domain/card-devices/schemas';
import { english } from '@consign/domain/language/translator';

const CHOICES = BEHAVIOURS.join(', ');
const behaviourNamed = (name: string) =>
  BEHAVIOURS.find(known => known === name.trim());

function readBehaviours(list: string): Behaviour[] {
  return list.split(',').map(name => {
    const behaviour = behaviourNamed(name);
    if (!behaviour) throw new InvalidArgumentError(`Choose from ${CHOICES}.`);
    return behaviour;
  });
}

function readNumber(typed: string): number {
  if (/^\d{1,5}(\.\d+)?$/.test(typed)) return Number(typed);
  throw new InvalidArgumentError('Give a number.');
}

interface Flags {
  host: string;
  port: number;
  behaviour: Behaviour[];
  delay: number;
  late: number;
}

async function runTerminal({ host, port, behaviour, delay, late }: Flags) {
  const simulator = await startSimulator({
    host,
    port,
    behaviours: behaviour,
    delayMs: delay * 1000,
    lateMs: late * 1000,
    onAsked: ({ refund, amount }) =>
      console.log(`${refund ? 'Refund' : 'Debit'} of ${english.money(amount)}`),
  });
  console.log(
    `A pretend terminal listens at ${host}:${simulator.address.port}. It moves no money.\n` +
      `Type one of these to answer a held payment, or to choose what comes next: ${CHOICES}`,
  );

  createInterface({ input: process.stdin }).on('line', line => {
    const typed = behaviourNamed(line);
    const held = simulator.asked.find(request => !request.answered);
    if (!typed) console.log(`Choose from ${CHOICES}.`);
    else if (held) void held.answer(typed);
    else simulator.behave(typed);
  });
}

export const terminalCommand = new Command('terminal')
  .description(
    'Runs a pretend Caisse-AP card terminal, to try the till against.',
  )
  .option('--host <host>', 'the address to listen on', '127.0.0.1')
  .option(
    '--port <port>',
    'the port, or 0 for a free one',
    readNumber,
    DEFAULT_TERMINAL_PORT,
  )
  .option(
    '--behaviour <list>',
    `used in turn, the last from then on: ${CHOICES}`,
    readBehaviours,
    ['approve'],
  )
  .option('--delay <seconds>', 'the wait before any answer', readNumber, 1)
  .option('--late <seconds>', 'the further wait of `late`', readNumber, 75)
  .action(runTerminal);
