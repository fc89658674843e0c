import { type JSX, type ReactNode, useState } from 'react';

import { Icon } from '../Icon/Icon';

import { Row } from './Row';

interface Props {
  label: string;
  /** Holds it open, for instance while a field inside has an error. */
  open?: boolean;
  children: ReactNode;
}

/** Rare rows of a group, folded away behind one row. */
export function Fold({ label, open, children }: Props): JSX.Element {
  const [unfolded, setUnfolded] = useState(false);
  if (open && !unfolded) setUnfolded(true);
  if (unfolded) return <>{children}</>;
  return (
    <Row
      label={label}
      tone="tint"
      trailing={<Icon name="expand" size={20} />}
      onPress={() => setUnfolded(true)}
    />
  );
}
