import type { ReactNode } from 'react';

import { Banner } from '../../components/ui';
import { UNITS } from '../../content/units';
import { countDaysBetween } from '../../domain/dates';
import { getUnitStatus } from '../../domain/units';
import { useTranslation } from '../../hooks/useAppearance';
import { useProgress } from '../../hooks/useStores';
import { useStackNavigation } from '../navigation/routes';

/** Says what follows a completed course day, and when. */
export function NextDayBanner({ completedDay }: { completedDay: number }): ReactNode {
  const navigation = useStackNavigation();
  const { t, formatDate } = useTranslation();
  const { progress, today } = useProgress((state) => state);
  const day = completedDay + 1;
  const nextUnit = UNITS.find(({ kind, order }) => kind === 'courseDay' && order === day);
  if (!nextUnit) {
    return <Banner icon="trophy" color="success" message={t('practice.complete.course.body')} />;
  }

  const unlockDate = getUnitStatus(nextUnit, progress, today).lock?.unlockDate;
  if (unlockDate) {
    const date = formatDate(unlockDate, { month: 'long', day: 'numeric' });
    const message =
      countDaysBetween(today, unlockDate) === 1
        ? t('learn.unit.nextDayTomorrow', { day })
        : t('learn.unit.nextDayOnDate', { day, date });
    return <Banner icon="time" color="primary" message={message} />;
  }

  return (
    <Banner
      icon="lock-open"
      color="primary"
      message={t('learn.unit.nextDayOpen', { day })}
      action={{
        label: t('learn.unit.view'),
        onPress: () => navigation.replace('Unit', { unitId: nextUnit.id }),
      }}
    />
  );
}
