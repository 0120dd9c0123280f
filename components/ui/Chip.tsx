import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, getTint } from '../../constants/colors';
import { RADIUS, SPACING } from '../../constants/layout';
import { useTheme } from '../../hooks/useAppearance';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

interface ChipProps {
  label: string;
  color?: ColorName;
  icon?: IconName;
}

export function Chip({ label, color = 'primary', icon }: ChipProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Row gap="xs" style={[styles.chip, { backgroundColor: getTint(colors[color]) }]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.chip,
  },
  label: { flexShrink: 1 },
});
