import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { LessonItemRow } from '../../components/LessonItemRow';
import { Column, Screen, ScreenHeader } from '../../components/ui';
import { SPACING } from '../../constants/layout';
import { SOUND_LESSONS } from '../../content/sounds';
import type { ContentItem, SoundLesson } from '../../content/types';
import { getUnit } from '../../content/units';
import { createUnitSession } from '../../domain/practice';
import { useProgress } from '../../hooks/useStores';
import type { ScreenProps } from '../navigation/routes';
import { SoundHeading } from './SoundHeading';
import { UnitAction } from './UnitAction';
import { UnitOverview } from './UnitOverview';
import { useUnitSummary } from './useUnitSummary';

function findLessonStartingWith(item: ContentItem): SoundLesson | undefined {
  return SOUND_LESSONS.find(({ items }) => items[0].id === item.id);
}

export function UnitScreen({ navigation, route }: ScreenProps<'Unit'>): ReactNode {
  const unit = getUnit(route.params.unitId);
  const summary = useUnitSummary(unit);
  const progress = useProgress((state) => state.progress);
  const session = createUnitSession(unit, progress);

  function openPractice(startIndex: number): void {
    navigation.navigate('Practice', { session: { ...session, startIndex } });
  }

  function renderItem({ item, index }: ListRenderItemInfo<ContentItem>): ReactElement {
    const lesson = findLessonStartingWith(item);
    return (
      <Column gap="sm" style={styles.row}>
        {lesson && <SoundHeading lesson={lesson} />}
        <LessonItemRow
          item={item}
          isNext={summary.state === 'open' && index === session.startIndex}
          onPress={summary.lock ? undefined : () => openPractice(index)}
        />
      </Column>
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={summary.title} subtitle={summary.orderLabel} />}
      footer={<UnitAction status={summary} onPractise={() => openPractice(session.startIndex)} />}
    >
      <FlashList
        data={unit.items}
        renderItem={renderItem}
        keyExtractor={({ id }) => id}
        getItemType={(item) => (findLessonStartingWith(item) ? 'itemWithHeading' : 'item')}
        // The overview changes height when the unit unlocks or completes, and must stay in view.
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={<UnitOverview unit={unit} />}
        ListHeaderComponentStyle={styles.overview}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  overview: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  row: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
