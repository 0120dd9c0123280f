import type { ReactNode } from 'react';

import { Column, Icon } from '../../components/ui';
import type { UnitStatus } from '../../domain/units';
import { STATE_COLORS } from '../unit/unitAppearance';

const STATE_ICONS = {
  locked: { name: 'lock-closed', scale: 0.55 },
  open: { name: 'play-circle', scale: 1 },
  done: { name: 'checkmark-circle', scale: 0.75 },
} as const;

export function UnitStateIcon({
  state,
  size,
}: {
  state: UnitStatus['state'];
  size: number;
}): ReactNode {
  const { name, scale } = STATE_ICONS[state];
  return (
    <Column align="center" style={{ minWidth: size }}>
      <Icon name={name} size={Math.round(size * scale)} color={STATE_COLORS[state]} />
    </Column>
  );
}
