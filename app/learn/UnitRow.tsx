import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Column, IconTile, Text } from '../../components/ui';
import { RADIUS, SPACING } from '../../constants/layout';
import type { ContentUnit } from '../../content/types';
import { useTheme } from '../../hooks/useAppearance';
import { useStackNavigation } from '../navigation/routes';
import { STATE_COLORS, TOPIC_ICONS } from '../unit/unitAppearance';
import { useUnitSummary } from '../unit/useUnitSummary';
import { ProgressFill } from './ProgressFill';
import { UnitStateIcon } from './UnitStateIcon';

/** A course day or a theme. */
export function UnitRow({ unit }: { unit: ContentUnit }): ReactNode {
  const navigation = useStackNavigation();
  const { colors } = useTheme();
  const { state, doneCount, itemCount, title, orderLabel, statusLabel, accessibilityLabel } =
    useUnitSummary(unit);

  return (
    <Card
      label={accessibilityLabel}
      radius={RADIUS.control}
      gradient={state === 'locked' ? [colors.background, colors.background] : undefined}
      onPress={() => navigation.navigate('Unit', { unitId: unit.id })}
      style={state === 'locked' && styles.flat}
      contentStyle={[styles.content, state === 'open' && { borderColor: colors.primary }]}
    >
      {state === 'open' && <ProgressFill fraction={doneCount / itemCount} />}
      <IconTile icon={TOPIC_ICONS[unit.topic]} color={STATE_COLORS[state]} />
      <Column flex={1}>
        <Text variant="label" size={12} color="onSurfaceVariant">
          {state === 'done' ? orderLabel : `${orderLabel} · ${statusLabel}`}
        </Text>
        <Text variant="subtitle">{title}</Text>
      </Column>
      <UnitStateIcon state={state} size={34} />
    </Card>
  );
}

const styles = StyleSheet.create({
  flat: { boxShadow: 'none' },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
  },
});
