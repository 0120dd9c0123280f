import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Column, Icon, ProgressBar, Row, Text } from '../../components/ui';
import type { ColorName } from '../../constants/colors';
import { SPACING } from '../../constants/layout';
import { SOUND_LESSONS } from '../../content/sounds';
import type { ContentUnit } from '../../content/types';
import { useStackNavigation } from '../navigation/routes';
import { useUnitSummary } from '../unit/useUnitSummary';

const STAGE_COLORS: ColorName[] = ['success', 'primary', 'warning', 'error'];

export function StageTile({ unit }: { unit: ContentUnit }): ReactNode {
  const navigation = useStackNavigation();
  const { state, doneCount, itemCount, title, accessibilityLabel } = useUnitSummary(unit);
  const color = STAGE_COLORS[unit.order - 1];
  const lessons = SOUND_LESSONS.filter(({ unitId }) => unitId === unit.id);

  return (
    <Card
      label={accessibilityLabel}
      onPress={() => navigation.navigate('Unit', { unitId: unit.id })}
      style={styles.tile}
      contentStyle={styles.content}
    >
      <Row gap="xs" align="flex-start">
        <Column flex={1}>
          <Text variant="label" color="onSurfaceVariant">
            {unit.order} · {title}
          </Text>
        </Column>
        {state === 'done' && <Icon name="checkmark-circle" size={18} color={color} />}
      </Row>
      <Row isWrapping style={styles.phonemes}>
        {lessons.map(({ jamo }) => (
          <Text key={jamo} language="ko" variant="title" color={color} style={styles.phoneme}>
            {jamo}
          </Text>
        ))}
      </Row>
      <ProgressBar fraction={doneCount / itemCount} color={color} />
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
  content: { gap: SPACING.sm, padding: 14 },
  phonemes: { flexGrow: 1, alignContent: 'center', gap: 0 },
  // At most six to a line, so that the twelve sounds of stage 1 fill two lines.
  phoneme: { minWidth: '16.5%' },
});
