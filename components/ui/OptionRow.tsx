import type { Language } from '@ttobak/api';
import type { ReactNode } from 'react';

import { getOpaqueTint } from '../../constants/colors';
import { RADIUS, SPACING } from '../../constants/layout';
import { createStylesHook } from '../../hooks/useAppearance';
import { Icon } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface OptionRowProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  labelLanguage?: Language;
  detail?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** One choice of a radio group. */
export function OptionRow({
  label,
  isSelected,
  onPress,
  labelLanguage,
  detail,
  leading,
  trailing,
}: OptionRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selected]}
    >
      {leading}
      <Column flex={1}>
        <Text variant="subtitle" language={labelLanguage}>
          {label}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" color={isSelected ? 'onSurface' : 'onSurfaceVariant'}>
            {detail}
          </Text>
        )}
      </Column>
      {trailing}
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isSelected ? 'primary' : 'onSurfaceVariant'}
      />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: getOpaqueTint(colors, 'primary') },
}));
