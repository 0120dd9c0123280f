import { getIpa } from '@ttobak/korean';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { LessonItemRow } from '../../components/LessonItemRow';
import { SoundOverview } from '../../components/SoundOverview';
import {
  Button,
  Card,
  Column,
  Row,
  Screen,
  ScreenHeader,
  SectionHeader,
  Text,
} from '../../components/ui';
import { WordButtons } from '../../components/WordButtons';
import { RADIUS, SPACING } from '../../constants/layout';
import { findMinimalPairSets } from '../../content/minimalPairs';
import { getSoundGuide } from '../../content/sounds';
import { createFreeSession } from '../../domain/practice';
import { useTranslation } from '../../hooks/useAppearance';
import { usePreferences } from '../../hooks/useStores';
import type { ScreenProps } from '../navigation/routes';
import { ExampleCard } from './ExampleCard';
import { listSoundItems } from './listSoundItems';

/** The listening drill uses every set. */
const MAX_VISIBLE_SET_COUNT = 3;

export function SoundScreen({ navigation, route }: ScreenProps<'Sound'>): ReactNode {
  const { jamo, position } = route.params;
  const { t } = useTranslation();
  const nativeLang = usePreferences((preferences) => preferences.nativeLang);
  const { example, advice } = getSoundGuide(jamo, position);
  const minimalPairSets = findMinimalPairSets(jamo, position);
  const items = listSoundItems(jamo, position);

  function openPractice(startIndex: number): void {
    navigation.push('Practice', { session: { ...createFreeSession(items, 'stage'), startIndex } });
  }

  function openListeningDrill(): void {
    navigation.push('Listening', { minimalPairSetIds: minimalPairSets.map(({ id }) => id) });
  }

  return (
    <Screen
      header={<ScreenHeader title={t(`learn.sound.${position}`, { jamo })} />}
      footer={
        <Row gap="md" align="stretch">
          <Button
            variant="secondary"
            icon="ear"
            label={t('listening.title')}
            onPress={openListeningDrill}
            style={styles.button}
          />
          <Button
            icon="mic"
            label={t('learn.sound.practise')}
            onPress={() => openPractice(0)}
            style={styles.button}
          />
        </Row>
      }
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
      <ExampleCard example={example} />

      <SectionHeader title={t('learn.sound.contrast')} color="warning" />
      <Card>
        {minimalPairSets.slice(0, MAX_VISIBLE_SET_COUNT).map(({ id, words }) => (
          <WordButtons key={id} words={words} />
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

const styles = StyleSheet.create({ button: { flex: 1, paddingHorizontal: SPACING.sm } });
