import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../../constants/colors';
import { RADIUS, SPACING } from '../../constants/layout';
import { useTheme } from '../../hooks/useAppearance';
import { Row } from './Stack';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  detail?: string;
  color?: ColorName;
}

export function SectionHeader({ title, detail, color = 'primary' }: SectionHeaderProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Row isWrapping justify="space-between" gap="xs" style={styles.header}>
      <Row style={styles.title}>
        <View style={[styles.marker, { backgroundColor: colors[color] }]} />
        <Text role="heading" variant="subtitle" style={styles.title}>
          {title}
        </Text>
      </Row>
      {detail !== undefined && (
        <Text variant="caption" color="onSurfaceVariant">
          {detail}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: SPACING.sm },
  marker: { width: 3, height: 16, borderRadius: RADIUS.full },
  title: { flexShrink: 1 },
});
