import { groupBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Column, Icon, ProgressBar, Row, Text } from '../../components/ui';
import type { ColorName } from '../../constants/colors';
import { SPACING } from '../../constants/layout';
import { SOUND_LESSONS } from '../../content/sounds';
import type { ContentUnit } from '../../content/types';
import { useStackNavigation } from '../navigation/routes';
import { useUnitSummary } from '../unit/useUnitSummary';

const STAGE_COLORS: ColorName[] = ['success', 'primary', 'warning', 'error'];
const PHONEME_WIDTH = 24;

export function StageTile({ unit }: { unit: ContentUnit }): ReactNode {
  const navigation = useStackNavigation();
  const { state, doneCount, itemCount, title, accessibilityLabel } = useUnitSummary(unit);
  const color = STAGE_COLORS[unit.order - 1];
  const lessonsByPosition = groupBy(
    SOUND_LESSONS.filter(({ unitId }) => unitId === unit.id),
    ({ position }) => position,
  );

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
      <Column justify="center" style={styles.phonemes}>
        {Object.entries(lessonsByPosition).map(([position, lessons]) => (
          <View key={position} style={styles.phonemeRow}>
            {lessons.map(({ jamo }) => (
              <Column key={jamo} flex={1} align="center" style={styles.phonemeCell}>
                <Text
                  language="ko"
                  variant="title"
                  color={color}
                  align="center"
                  allowFontScaling={false}
                  style={styles.phoneme}
                >
                  {jamo}
                </Text>
              </Column>
            ))}
          </View>
        ))}
      </Column>
      <ProgressBar fraction={doneCount / itemCount} color={color} />
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
  content: { gap: SPACING.sm, padding: 14 },
  phonemes: { flexGrow: 1 },
  phonemeRow: { flexDirection: 'row' },
  // A cell may be narrower than its text box, so that all seven vowels fit one line of a small tile.
  phonemeCell: { maxWidth: PHONEME_WIDTH },
  phoneme: { width: PHONEME_WIDTH },
});
