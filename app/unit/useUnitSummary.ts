import type { ContentUnit } from '../../content/types';
import { countDaysBetween } from '../../domain/dates';
import { getUnitStatus, type UnitLock, type UnitStatus } from '../../domain/units';
import { useTranslation } from '../../hooks/useAppearance';
import { useProgress } from '../../hooks/useStores';

interface UnitSummary extends UnitStatus {
  /** For example "Ordering food". */
  title: string;
  /** For example "Day 4" or "Part 2". */
  orderLabel: string;
  /** For example "4 of 12" or "Opens tomorrow". */
  statusLabel: string;
  accessibilityLabel: string;
}

/** A unit's status, with the text that describes it. */
export function useUnitSummary(unit: ContentUnit): UnitSummary {
  const { t } = useTranslation();
  const { progress, today } = useProgress((state) => state);
  const status = getUnitStatus(unit, progress, today);

  function formatLock(lock: UnitLock): string {
    if (lock.unlockDate !== null) {
      const days = countDaysBetween(today, lock.unlockDate);
      return days === 1 ? t('learn.lock.tomorrow') : t('learn.lock.inDays', { days });
    }
    return lock.reason === 'previousDay'
      ? t('learn.lock.afterDay', { day: lock.previousDay })
      : t('learn.lock.afterCourse');
  }

  function formatStatus({ lock, state, doneCount, itemCount }: UnitStatus): string {
    if (lock) return formatLock(lock);
    if (state === 'done') return t('learn.status.done');
    return doneCount === 0
      ? t('learn.status.itemCount', { count: itemCount })
      : t('common.countOf', { done: doneCount, total: itemCount });
  }

  const title = t(`topics.${unit.topic}`);
  const orderLabel = t(`learn.kind.${unit.kind}`, { number: unit.part ?? unit.order });
  const statusLabel = formatStatus(status);
  const accessibilityLabel = [title, orderLabel, statusLabel].join(', ');
  return { ...status, title, orderLabel, statusLabel, accessibilityLabel };
}
