import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ListGroup } from '../../components/ListGroup';
import { ScoreText } from '../../components/ScoreText';
import { Column, Icon, IconTile, ProgressBar, Text, Touchable } from '../../components/ui';
import { SPACING } from '../../constants/layout';
import { getScoreBand } from '../../constants/scoreBands';
import type { SoundStat } from '../../domain/sounds';
import { useTranslation } from '../../hooks/useAppearance';
import { useStackNavigation } from '../navigation/routes';

function WeakSoundRow({ jamo, position, meanScore }: SoundStat): ReactNode {
  const navigation = useStackNavigation();
  const { t } = useTranslation();
  const band = getScoreBand(meanScore);
  const name = t(`learn.sound.${position}`, { jamo });
  return (
    <Touchable
      aria-label={t('home.diagnosis.pattern', { name, score: Math.round(meanScore) })}
      onPress={() => navigation.navigate('Sound', { jamo, position })}
      style={styles.row}
    >
      <IconTile glyph={jamo} color={band} />
      <Column flex={1} gap="xs">
        <Text weight={600}>{name}</Text>
        <ProgressBar fraction={meanScore / 100} color={band} height={5} />
      </Column>
      <ScoreText score={meanScore} size={18} />
      <Icon name="chevron-forward" size={18} color="onSurfaceVariant" />
    </Touchable>
  );
}

export function WeakSoundList({ sounds }: { sounds: SoundStat[] }): ReactNode {
  const { t } = useTranslation();
  if (sounds.length === 0) return null;
  return (
    <ListGroup title={t('progress.pattern.weakestSounds')}>
      {sounds.map((sound) => (
        <WeakSoundRow key={`${sound.position}:${sound.jamo}`} {...sound} />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
});
