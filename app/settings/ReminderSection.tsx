import { type ReactNode, useState } from 'react';

import { ListGroup } from '../../components/ListGroup';
import { useOverlay } from '../../components/overlay/useOverlay';
import { Banner } from '../../components/ui';
import type { ReminderTime } from '../../domain/preferences';
import { useTranslation } from '../../hooks/useAppearance';
import { usePermission } from '../../hooks/usePermission';
import { usePreference } from '../../hooks/usePreference';
import { ReminderTimeSheet } from './ReminderTimeSheet';
import { SettingRow, SwitchRow } from './SettingRow';
import { useTimeFormatter } from './useTimeFormatter';

const DEFAULT_REMINDER_TIME: ReminderTime = { hour: 19, minute: 0 };

export function ReminderSection(): ReactNode {
  const { t } = useTranslation();
  const { showSheet, closeOverlay } = useOverlay();
  const formatTime = useTimeFormatter();
  const { status, requestPermission, openSettings } = usePermission('notifications');
  const [reminderTime, setReminderTime] = usePreference('reminderTime');
  const [wasDenied, setWasDenied] = useState(false);
  const isEnabled = reminderTime !== null;
  const isPermissionMissing = status !== null && status !== 'granted';

  async function toggleReminder(isOn: boolean): Promise<void> {
    if (!isOn) setReminderTime(null);
    else if ((await requestPermission()) === 'granted') setReminderTime(DEFAULT_REMINDER_TIME);
    else setWasDenied(true);
  }

  function saveTime(time: ReminderTime): void {
    setReminderTime(time);
    closeOverlay();
  }

  return (
    <>
      <ListGroup title={t('settings.sections.reminder')}>
        <SwitchRow
          icon="notifications"
          title={t('settings.reminder.title')}
          detail={t('settings.reminder.hint')}
          isOn={isEnabled}
          onChange={(isOn) => void toggleReminder(isOn)}
        />
        {isEnabled && (
          <SettingRow
            icon="time"
            title={t('settings.reminder.time')}
            detail={formatTime(reminderTime)}
            onPress={() =>
              void showSheet(<ReminderTimeSheet initialTime={reminderTime} onSave={saveTime} />)
            }
          />
        )}
      </ListGroup>
      {isPermissionMissing && (isEnabled || wasDenied) && (
        <Banner
          icon="notifications-off"
          message={t('settings.reminder.denied')}
          detail={t('settings.reminder.deniedHint')}
          action={{ label: t('common.settings'), onPress: () => void openSettings() }}
        />
      )}
    </>
  );
}
