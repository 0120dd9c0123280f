import { getIpa } from '@ttobak/korean';
import type { ReactNode } from 'react';

import { ExerciseButtons } from '../../components/ExerciseButtons';
import { LessonItemRow } from '../../components/LessonItemRow';
import { SoundOverview } from '../../components/SoundOverview';
import { Card, Column, Screen, ScreenHeader, SectionHeader, Text } from '../../components/ui';
import { WordButtons } from '../../components/WordButtons';
import { RADIUS } from '../../constants/layout';
import { findMinimalPairSets } from '../../content/minimalPairs';
import { getSoundGuide } from '../../content/sounds';
import { createFreeSession } from '../../domain/practice';
import { listSoundItems } from '../../domain/soundItems';
import { useTranslation } from '../../hooks/useAppearance';
import { useModelAudio } from '../../hooks/useModelAudio';
import { usePreferences } from '../../hooks/useStores';
import type { ScreenProps } from '../navigation/routes';
import { ExampleCard } from './ExampleCard';

/** The listening drill uses every set. */
const MAX_VISIBLE_SET_COUNT = 3;

export function SoundScreen({ navigation, route }: ScreenProps<'Sound'>): ReactNode {
  const { jamo, position } = route.params;
  const { t } = useTranslation();
  const audio = useModelAudio();
  const nativeLang = usePreferences((preferences) => preferences.nativeLang);
  const { example, advice } = getSoundGuide(jamo, position);
  const minimalPairSets = findMinimalPairSets(jamo, position);
  const items = listSoundItems(jamo, position);

  function openPractice(startIndex: number): void {
    navigation.navigate('Practice', {
      session: { ...createFreeSession(items, 'stage'), startIndex },
    });
  }

  function openListeningDrill(): void {
    navigation.navigate('Listening', { minimalPairSetIds: minimalPairSets.map(({ id }) => id) });
  }

  return (
    <Screen
      header={<ScreenHeader title={t(`learn.sound.${position}`, { jamo })} />}
      footer={<ExerciseButtons onListen={openListeningDrill} onPractise={() => openPractice(0)} />}
    >
      <Card radius={RADIUS.card}>
        <SoundOverview jamo={jamo} position={position} ipa={getIpa(jamo, position)} />
        <Column gap="xs">
          <Text language={nativeLang} variant="subtitle">
            {advice[nativeLang].cue}
          </Text>
          <Text language={nativeLang} color="onSurfaceVariant">
            {advice[nativeLang].tip}
          </Text>
        </Column>
      </Card>

      <SectionHeader title={t('learn.sound.example')} />
      <ExampleCard example={example} audio={audio} />

      <SectionHeader title={t('learn.sound.contrast')} color="warning" />
      <Card>
        {minimalPairSets.slice(0, MAX_VISIBLE_SET_COUNT).map(({ id, words }) => (
          <WordButtons key={id} words={words} audio={audio} />
        ))}
      </Card>

      <SectionHeader title={t('learn.sound.items')} color="success" />
      <Column gap="sm">
        {items.map((item, index) => (
          <LessonItemRow key={item.id} item={item} onPress={() => openPractice(index)} />
        ))}
      </Column>
    </Screen>
  );
}
