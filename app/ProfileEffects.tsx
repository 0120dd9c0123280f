import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { useEffect } from 'react';

import { useOverlay } from '../components/overlay/useOverlay';
import { getReminderDates } from '../domain/reminders';
import { useTranslation } from '../hooks/useAppearance';
import { useIsAppActive, useIsOnline, useServices } from '../hooks/useServices';
import { useEntitlement, usePreferences, useProgress } from '../hooks/useStores';
import { useShallow } from 'zustand/react/shallow';

/** Keeps a timer from firing just before the instant it waits for. */
const TIMER_MARGIN_MS = 500;
const DAY_MS = 24 * 60 * 60 * 1000;

/** Reads the date at launch, on returning to the foreground and at midnight. */
function useDateRefresh(): void {
  const { clock } = useServices();
  const { reportSaveError } = useOverlay();
  const isAppActive = useIsAppActive();
  const today = useProgress((state) => state.today);
  const refreshToday = useProgress((state) => state.refreshToday);

  useEffect(() => {
    if (!isAppActive) return;
    function refreshDate(): void {
      refreshToday().catch(reportSaveError);
    }
    refreshDate();
    const now = clock.getNow();
    const untilMidnightMs = startOfDay(addDays(now, 1)).getTime() - now.getTime();
    const timer = setTimeout(refreshDate, untilMidnightMs + TIMER_MARGIN_MS);
    return () => clearTimeout(timer);
  }, [clock, isAppActive, refreshToday, reportSaveError, today]);
}

/** Checks the subscription on foreground, on reconnecting, on each new day and at its expiry. */
function useEntitlementRefresh(): void {
  const { clock } = useServices();
  const { reportSaveError } = useOverlay();
  const isAppActive = useIsAppActive();
  const isOnline = useIsOnline();
  const today = useProgress((state) => state.today);
  const expiresAtMs = useEntitlement(({ entitlement }) => entitlement?.expiresAtMs ?? 0);
  const refreshEntitlement = useEntitlement((state) => state.refreshEntitlement);

  useEffect(() => {
    if (!isAppActive) return;
    function checkSubscription(): void {
      refreshEntitlement().catch(reportSaveError);
    }
    checkSubscription();
    const untilExpiryMs = expiresAtMs - clock.getNow().getTime();
    if (untilExpiryMs <= 0 || untilExpiryMs > DAY_MS) return;
    const timer = setTimeout(checkSubscription, untilExpiryMs + TIMER_MARGIN_MS);
    return () => clearTimeout(timer);
  }, [clock, expiresAtMs, isAppActive, isOnline, refreshEntitlement, reportSaveError, today]);
}

/** Reschedules when the time or language changes, a day passes or a challenge is completed. */
function useReminderSchedule(): void {
  const { clock, notifications } = useServices();
  const { t } = useTranslation();
  const reminderTime = usePreferences((preferences) => preferences.reminderTime);
  const timestamps = useProgress(
    useShallow(({ progress }) =>
      getReminderDates(progress, reminderTime, clock.getNow()).map(Number),
    ),
  );

  useEffect(() => {
    const content = { title: t('reminder.title'), body: t('reminder.body') };
    const reminders = timestamps.map((timestamp) => ({ ...content, date: new Date(timestamp) }));
    notifications.replaceReminders(reminders).catch(console.warn);
  }, [notifications, t, timestamps]);
}

/** The time-driven work of an active profile. A component, so that it renders no screen again. */
export function ProfileEffects(): null {
  useDateRefresh();
  useEntitlementRefresh();
  useReminderSchedule();
  return null;
}
