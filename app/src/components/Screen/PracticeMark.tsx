import { type JSX, useContext } from 'react';

import { i18n } from '@app/language/i18n';

import { Badge } from '../Badge/Badge';

import { PracticeContext } from './frame';

export function PracticeMark(): JSX.Element | null {
  return useContext(PracticeContext) ? (
    <Badge label={i18n.t('Practice')} tone="warning" />
  ) : null;
}
