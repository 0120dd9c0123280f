import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';

import { COLORS } from './colors';

interface DevButtonProps {
  label: string;
  isSelected?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function DevButton({
  label,
  isSelected,
  isDisabled,
  onPress,
}: DevButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        isSelected && styles.selectedButton,
        (pressed || isDisabled) && styles.dimmedButton,
      ]}
    >
      <Text style={[styles.label, isSelected && styles.selectedLabel]}>{label}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    minHeight: 44,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: 10,
    backgroundColor: COLORS.control,
  },
  selectedButton: { backgroundColor: COLORS.accent },
  dimmedButton: { opacity: 0.6 },
  label: { color: COLORS.text, fontSize: 14, fontWeight: '600' },
  selectedLabel: { color: COLORS.onAccent },
});
