import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, getOpaqueTint } from '../../constants/colors';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/layout';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../hooks/useAppearance';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  icon: IconName;
  message: string;
  detail?: string;
  color?: ColorName;
  action?: { label: string; onPress: () => void };
}

/** A status that stays on screen while it applies. Screen readers announce it. */
export function Banner({
  icon,
  message,
  detail,
  color = 'warning',
  action,
}: BannerProps): ReactNode {
  const { colors } = useTheme();
  const tint = {
    backgroundColor: getOpaqueTint(colors, color),
    borderColor: colors[color],
  };
  useAnnouncement(message);
  return (
    <Row gap="md" style={[styles.banner, tint]}>
      <Icon name={icon} size={20} color={color} />
      <Column flex={1} style={styles.text}>
        <Text weight={600}>{message}</Text>
        {detail !== undefined && <Text variant="caption">{detail}</Text>}
      </Column>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text weight={800} style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.row,
    borderWidth: 1,
  },
  text: { paddingVertical: 9 },
  action: { alignItems: 'center', justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
});
