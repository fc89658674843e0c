import { type JSX, useContext } from 'react';

import { Badge } from '../Badge/Badge';

import { PracticeContext } from './frame';

export function PracticeMark(): JSX.Element | null {
  return useContext(PracticeContext) ? (
    <Badge label="Practice" tone="warning" />
  ) : null;
}
