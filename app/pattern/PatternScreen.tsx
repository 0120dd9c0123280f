import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ExerciseButtons } from '../../components/ExerciseButtons';
import { Artwork } from '../../components/illustrations/Artwork';
import { Column, Message, Screen, ScreenHeader } from '../../components/ui';
import { SPACING } from '../../constants/layout';
import { MINIMAL_PAIR_SETS } from '../../content/minimalPairs';
import { getPatternStat } from '../../domain/diagnosis';
import { getCommonConfusions, getWeakestSounds } from '../../domain/sounds';
import { createPatternSession } from '../../domain/practice';
import { useTranslation } from '../../hooks/useAppearance';
import { useProgress } from '../../hooks/useStores';
import type { ScreenProps } from '../navigation/routes';
import { ConfusionList } from './ConfusionList';
import { PatternOverview } from './PatternOverview';
import { PatternScoreCard } from './PatternScoreCard';
import { WeakSoundList } from './WeakSoundList';

export function PatternScreen({ navigation, route }: ScreenProps<'Pattern'>): ReactNode {
  const { pattern } = route.params;
  const { t } = useTranslation();
  const { progress, today } = useProgress((state) => state);
  const stat = getPatternStat(progress, pattern);

  function openPractice(): void {
    navigation.navigate('Practice', { session: createPatternSession(pattern, progress, today) });
  }

  function openListeningDrill(): void {
    const sets = MINIMAL_PAIR_SETS.filter((set) => set.pattern === pattern);
    navigation.navigate('Listening', { minimalPairSetIds: sets.map(({ id }) => id) });
  }

  return (
    <Screen
      header={<ScreenHeader title={t(`patterns.${pattern}`)} />}
      footer={<ExerciseButtons onListen={openListeningDrill} onPractise={openPractice} />}
    >
      <PatternOverview pattern={pattern} />
      {stat.sampleCount > 0 ? (
        <>
          <PatternScoreCard stat={stat} />
          <WeakSoundList sounds={getWeakestSounds(progress, pattern)} />
          <ConfusionList confusions={getCommonConfusions(progress, pattern)} />
        </>
      ) : (
        <Column justify="center" style={styles.emptyState}>
          <Message
            artwork={<Artwork name="emptyChart" size={140} />}
            title={t('progress.pattern.empty.title')}
            body={t('progress.pattern.empty.body')}
          />
        </Column>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  emptyState: { flexGrow: 1, paddingHorizontal: SPACING.lg },
});
