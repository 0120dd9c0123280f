import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, Switch, View } from 'react-native';

import { Column, Icon, type IconName, IconTile, Text, Touchable } from '../../components/ui';
import { SPACING } from '../../constants/layout';
import { useTheme } from '../../hooks/useAppearance';

interface SettingLabelProps {
  icon: IconName;
  title: string;
  detail?: string;
  isDestructive?: boolean;
}

/** The leading cells of a row. */
export function SettingLabel({
  icon,
  title,
  detail,
  isDestructive = false,
}: SettingLabelProps): ReactNode {
  return (
    <>
      <IconTile icon={icon} size={36} color={isDestructive ? 'error' : 'primary'} />
      <Column flex={1}>
        <Text weight={600} color={isDestructive ? 'error' : 'onSurface'}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" color="onSurfaceVariant">
            {detail}
          </Text>
        )}
      </Column>
    </>
  );
}

interface SettingRowProps extends SettingLabelProps {
  onPress: () => void;
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function SettingRow({
  onPress,
  isBusy = false,
  isDisabled = false,
  ...labelProps
}: SettingRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable aria-busy={isBusy} disabled={isDisabled} onPress={onPress} style={styles.row}>
      <SettingLabel {...labelProps} />
      {isBusy && <ActivityIndicator color={colors.onSurfaceVariant} />}
      {!isDisabled && <Icon name="chevron-forward" size={18} color="onSurfaceVariant" />}
    </Touchable>
  );
}

interface SwitchRowProps extends SettingLabelProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the control, so the native switch only displays the state. */
export function SwitchRow({ isOn, onChange, ...labelProps }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)} style={styles.row}>
      <SettingLabel {...labelProps} />
      <View aria-hidden style={styles.switch}>
        <Switch
          value={isOn}
          thumbColor="white"
          trackColor={{ false: colors.progressTrack, true: colors.success }}
          ios_backgroundColor={colors.progressTrack}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  switch: { pointerEvents: 'none' },
});
