import type { ReactNode } from 'react';

import { Screen, ScreenHeader } from '../../components/ui';
import { useTranslation } from '../../hooks/useAppearance';
import type { ScreenProps } from '../navigation/routes';
import { DayAttempts } from './DayAttempts';
import { DayPager } from './DayPager';

export function AttemptsScreen({ navigation, route }: ScreenProps<'Attempts'>): ReactNode {
  const { date } = route.params;
  const { t } = useTranslation();
  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={t('progress.attempts.title')} />}
      footer={
        <DayPager date={date} onChange={(newDate) => navigation.setParams({ date: newDate })} />
      }
    >
      <DayAttempts key={date} date={date} />
    </Screen>
  );
}
