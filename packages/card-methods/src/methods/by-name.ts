import type { CardOption } from '@consign/domain/card-devices/links';

import type { CardMethod, MethodSetup } from '../card-method';

import { createReader } from './reader';
import { createTapToPay } from './tap-to-pay';
import { createTerminal } from './terminal';

const makers = {
  tap: createTapToPay,
  terminal: createTerminal,
  reader: createReader,
};

export const createCardMethod = (
  name: CardOption,
  setup: MethodSetup,
): CardMethod => makers[name](setup);
