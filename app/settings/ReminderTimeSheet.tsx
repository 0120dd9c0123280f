import { isEqual } from 'es-toolkit';
import { type ReactNode, useState } from 'react';

import { SheetHeader } from '../../components/SheetHeader';
import { Button, Column, Icon, Row, Text } from '../../components/ui';
import type { ReminderTime } from '../../domain/preferences';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTranslation } from '../../hooks/useAppearance';
import { OptionTile } from './OptionTile';
import { TimeStepper } from './TimeStepper';
import { useTimeFormatter } from './useTimeFormatter';

const PRESETS = [
  { name: 'morning', icon: 'cafe', time: { hour: 8, minute: 0 } },
  { name: 'midday', icon: 'sunny', time: { hour: 12, minute: 30 } },
  { name: 'evening', icon: 'moon', time: { hour: 19, minute: 0 } },
] as const;

interface ReminderTimeSheetProps {
  initialTime: ReminderTime;
  onSave: (time: ReminderTime) => void;
}

export function ReminderTimeSheet({ initialTime, onSave }: ReminderTimeSheetProps): ReactNode {
  const { t } = useTranslation();
  const formatTime = useTimeFormatter();
  const [time, setTime] = useState(initialTime);
  const timeText = formatTime(time);
  useAnnouncement(timeText);

  return (
    <>
      <SheetHeader title={t('settings.reminder.time')} subtitle={t('settings.reminder.timeHint')} />
      <Row justify="center" gap="lg">
        <TimeStepper unit="hour" time={time} onChange={setTime} />
        <Text aria-hidden variant="display" language="en" color="onSurfaceVariant">
          :
        </Text>
        <TimeStepper unit="minute" time={time} onChange={setTime} />
      </Row>
      <Row role="radiogroup" align="stretch">
        {PRESETS.map((preset) => (
          <OptionTile
            key={preset.name}
            label={t(`settings.reminder.presets.${preset.name}`)}
            isSelected={isEqual(preset.time, time)}
            onPress={() => setTime(preset.time)}
          >
            <Column align="center">
              <Icon name={preset.icon} color="reward" />
            </Column>
          </OptionTile>
        ))}
      </Row>
      <Button
        label={t('settings.reminder.save', { time: timeText })}
        onPress={() => onSave(time)}
      />
    </>
  );
}
