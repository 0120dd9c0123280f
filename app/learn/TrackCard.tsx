import type { ReactNode } from 'react';

import { Card, Column, IconTile, Row, Text, Touchable } from '../../components/ui';
import { RADIUS, SPACING } from '../../constants/layout';
import type { ContentUnit } from '../../content/types';
import { createStylesHook } from '../../hooks/useAppearance';
import { useStackNavigation } from '../navigation/routes';
import { TOPIC_ICONS } from '../unit/unitAppearance';
import { useUnitSummary } from '../unit/useUnitSummary';
import { ProgressFill } from './ProgressFill';
import { UnitStateIcon } from './UnitStateIcon';

function TrackPart({ unit }: { unit: ContentUnit }): ReactNode {
  const navigation = useStackNavigation();
  const styles = useStyles();
  const { state, doneCount, itemCount, orderLabel, statusLabel, accessibilityLabel } =
    useUnitSummary(unit);
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => navigation.navigate('Unit', { unitId: unit.id })}
      style={[styles.part, state !== 'locked' && styles.unlockedPart]}
    >
      {state === 'open' && <ProgressFill fraction={doneCount / itemCount} />}
      <Column flex={1}>
        <Text weight={600}>{orderLabel}</Text>
        <Text variant="caption" size={12} color="onSurfaceVariant">
          {statusLabel}
        </Text>
      </Column>
      <UnitStateIcon state={state} size={28} />
    </Touchable>
  );
}

export function TrackCard({ parts }: { parts: ContentUnit[] }): ReactNode {
  const styles = useStyles();
  const [firstPart] = parts;
  const { title, lock } = useUnitSummary(firstPart);
  return (
    <Card contentStyle={styles.content}>
      <Row gap="md">
        <IconTile
          icon={TOPIC_ICONS[firstPart.topic]}
          color={lock ? 'onSurfaceVariant' : 'primary'}
        />
        <Column flex={1}>
          <Text variant="subtitle">{title}</Text>
        </Column>
      </Row>
      <Row align="stretch">
        {parts.map((unit) => (
          <TrackPart key={unit.id} unit={unit} />
        ))}
      </Row>
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  content: { padding: SPACING.md },
  part: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingRight: 6,
    borderRadius: RADIUS.row,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.background,
    overflow: 'hidden',
  },
  unlockedPart: { backgroundColor: colors.control },
}));
