import type { ReactNode } from 'react';

import { Artwork } from '../../components/illustrations/Artwork';
import { Card, Message } from '../../components/ui';
import { RADIUS } from '../../constants/layout';
import type { UnitLock } from '../../domain/units';
import { useTranslation } from '../../hooks/useAppearance';
import type { Translator } from '../../locales/translator';

const DATE_FORMAT = { weekday: 'long', month: 'long', day: 'numeric' } as const;

function explainLock(lock: UnitLock, { t, formatDate }: Translator): string {
  if (lock.reason === 'course') return t('learn.lock.course');
  if (lock.reason === 'date') {
    const date = formatDate(lock.unlockDate, DATE_FORMAT);
    return t('learn.lock.date', { date, days: lock.dayNumber });
  }
  const day = lock.previousDay;
  return lock.unlockDate === null
    ? t('learn.lock.previousDayPending', { day })
    : t('learn.lock.previousDayDone', { day, date: formatDate(lock.unlockDate, DATE_FORMAT) });
}

export function LockExplanation({ title, lock }: { title: string; lock: UnitLock }): ReactNode {
  const translator = useTranslation();
  return (
    <Card radius={RADIUS.card}>
      <Message
        artwork={<Artwork name="locked" size={140} />}
        title={title}
        body={explainLock(lock, translator)}
      />
    </Card>
  );
}
