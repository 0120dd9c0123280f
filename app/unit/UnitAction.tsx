import type { ReactNode } from 'react';

import { Button } from '../../components/ui';
import {
  getCurrentCourseDay,
  getUnitStatus,
  type UnitLock,
  type UnitStatus,
} from '../../domain/units';
import { useTranslation } from '../../hooks/useAppearance';
import { useProgress } from '../../hooks/useStores';
import { useStackNavigation } from '../navigation/routes';

/** Leads to the current course day when practising it brings the unlock closer. */
function LockedUnitAction({ lock }: { lock: UnitLock }): ReactNode {
  const navigation = useStackNavigation();
  const { t } = useTranslation();
  const { progress, today } = useProgress((state) => state);
  const courseDay = getCurrentCourseDay(progress, today);

  if (lock.reason === 'date' || getUnitStatus(courseDay, progress, today).state === 'done') {
    return (
      <Button variant="secondary" label={t('common.gotIt')} onPress={() => navigation.goBack()} />
    );
  }
  return (
    <Button
      label={t('learn.unit.goToDay', { day: courseDay.order })}
      onPress={() => navigation.replace('Unit', { unitId: courseDay.id })}
    />
  );
}

interface UnitActionProps {
  status: UnitStatus;
  onPractise: () => void;
}

export function UnitAction({
  status: { state, lock, doneCount },
  onPractise,
}: UnitActionProps): ReactNode {
  const { t } = useTranslation();
  if (lock) return <LockedUnitAction lock={lock} />;
  if (state === 'done') {
    return <Button icon="refresh" label={t('learn.unit.repeat')} onPress={onPractise} />;
  }
  const label = t(doneCount === 0 ? 'learn.unit.start' : 'learn.unit.resume');
  return <Button icon="play" label={label} onPress={onPractise} />;
}
