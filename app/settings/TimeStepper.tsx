import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, IconButton, Text } from '../../components/ui';
import type { ReminderTime } from '../../domain/preferences';
import { useTranslation } from '../../hooks/useAppearance';

const UNITS = {
  hour: { step: 1, modulus: 24 },
  minute: { step: 5, modulus: 60 },
};

interface TimeStepperProps {
  unit: keyof ReminderTime;
  time: ReminderTime;
  onChange: (time: ReminderTime) => void;
}

/** Changes one unit of `time`, wrapping around at both ends. */
export function TimeStepper({ unit, time, onChange }: TimeStepperProps): ReactNode {
  const { t } = useTranslation();
  const { step, modulus } = UNITS[unit];

  function addOffset(offset: number): void {
    onChange({ ...time, [unit]: (time[unit] + offset + modulus) % modulus });
  }

  return (
    <Column align="center">
      <IconButton
        icon="chevron-up"
        label={t(`settings.reminder.${unit}.increase`)}
        onPress={() => addOffset(step)}
      />
      <Text variant="display" size={48} language="en" style={styles.digits}>
        {String(time[unit]).padStart(2, '0')}
      </Text>
      <IconButton
        icon="chevron-down"
        label={t(`settings.reminder.${unit}.decrease`)}
        onPress={() => addOffset(-step)}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  digits: { fontVariant: ['tabular-nums'] },
});
