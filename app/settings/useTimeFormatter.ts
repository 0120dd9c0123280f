import { set } from 'date-fns/set';

import type { ReminderTime } from '../../domain/preferences';
import { useTranslation } from '../../hooks/useAppearance';
import { useServices } from '../../hooks/useServices';

/** Returns a function that formats a time of day in the interface language. */
export function useTimeFormatter(): (time: ReminderTime) => string {
  const { clock } = useServices();
  const { formatDate } = useTranslation();
  return ({ hour, minute }) => {
    const instant = set(clock.getNow(), { hours: hour, minutes: minute });
    return formatDate(instant.toISOString(), { hour: 'numeric', minute: '2-digit' });
  };
}
