import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { meanBy } from 'es-toolkit';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { SectionHeader } from '../../components/ui';
import { SPACING } from '../../constants/layout';
import type { Attempt } from '../../domain/events';
import { useTranslation } from '../../hooks/useAppearance';
import { AttemptRow } from './AttemptRow';

/** At most one attempt is expanded, and it scrolls into view. */
export function AttemptList({ attempts }: { attempts: Attempt[] }): ReactNode {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlashListRef<Attempt>>(null);
  const [expandedId, setExpandedId] = useState<string | null>(null);
  const expandedIndex = attempts.findIndex(({ id }) => id === expandedId);
  const meanTotal = Math.round(meanBy(attempts, ({ total }) => total));

  useEffect(() => {
    if (expandedIndex === -1) return;
    void listRef.current?.scrollToIndex({ index: expandedIndex, animated: !isMotionReduced });
  }, [expandedIndex, isMotionReduced]);

  return (
    <FlashList
      ref={listRef}
      data={attempts}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <AttemptRow
          attempt={item}
          isExpanded={item.id === expandedId}
          onToggle={() => setExpandedId(item.id === expandedId ? null : item.id)}
        />
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <SectionHeader
          title={t('progress.attempts.summary', { count: attempts.length })}
          detail={t('progress.attempts.average', { score: meanTotal })}
        />
      }
      ListHeaderComponentStyle={styles.header}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
