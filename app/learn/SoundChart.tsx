import { getIpa, PHONEME_POSITIONS, type PhonemePosition } from '@ttobak/korean';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { IpaText } from '../../components/IpaText';
import { Card, Text, Touchable } from '../../components/ui';
import { RADIUS, SPACING } from '../../constants/layout';
import { SOUND_GUIDES } from '../../content/sounds';
import { createStylesHook, useTranslation } from '../../hooks/useAppearance';
import { useStackNavigation } from '../navigation/routes';

const CELL_PADDING = 3;
/** Six initials or seven other sounds to a row, which leaves no row incomplete. */
const CELL_WIDTHS = { initial: '16%', medial: '14%', final: '14%' } as const;

function SoundCell({ jamo, position }: { jamo: string; position: PhonemePosition }): ReactNode {
  const navigation = useStackNavigation();
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t(`learn.sound.${position}`, { jamo })}
      onPress={() => navigation.navigate('Sound', { jamo, position })}
      style={[styles.cell, { flexBasis: CELL_WIDTHS[position] }]}
    >
      <View style={styles.button}>
        <Text language="ko" variant="title">
          {jamo}
        </Text>
        <IpaText size={13}>{getIpa(jamo, position)}</IpaText>
      </View>
    </Touchable>
  );
}

/** Every spoken sound, in one card for each position. */
export const SoundChart = memo(function SoundChart(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return PHONEME_POSITIONS.map((position) => (
    <Card key={position} contentStyle={styles.content}>
      <Text role="heading" variant="label" color="onSurfaceVariant">
        {t(`learn.chart.${position}`)}
      </Text>
      <View style={styles.grid}>
        {SOUND_GUIDES.filter((guide) => guide.position === position).map(({ jamo }) => (
          <SoundCell key={jamo} jamo={jamo} position={position} />
        ))}
      </View>
    </Card>
  ));
});

const useStyles = createStylesHook(({ colors }) => ({
  content: { gap: SPACING.sm, padding: SPACING.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { flexGrow: 1, padding: CELL_PADDING },
  button: {
    alignItems: 'center',
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.chip,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.control,
  },
}));
