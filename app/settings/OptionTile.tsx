import type { ReactNode } from 'react';

import { Icon, type IconName, Row, Text, Touchable } from '../../components/ui';
import { getTint } from '../../constants/colors';
import { RADIUS, SPACING } from '../../constants/layout';
import { createStylesHook } from '../../hooks/useAppearance';

interface OptionTileProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** The preview above the label. */
  children: ReactNode;
  labelIcon?: IconName;
  accessibilityLabel?: string;
}

/** One choice of a horizontal radio group. The tiles of a row share its width equally. */
export function OptionTile({
  label,
  isSelected,
  onPress,
  children,
  labelIcon,
  accessibilityLabel = label,
}: OptionTileProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selected]}
    >
      {children}
      <Row gap="xs" justify="center">
        {labelIcon && <Icon name={labelIcon} size={13} color="reward" />}
        {isSelected && <Icon name="checkmark-circle" size={14} color="primary" />}
        <Text variant="label" align="center" style={styles.label}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  tile: {
    flex: 1,
    gap: 6,
    padding: 6,
    paddingBottom: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: getTint(colors.primary) },
  label: { flexShrink: 1 },
}));
