import { type ReactNode, useEffect } from 'react';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '../../constants/layout';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createStylesHook, useTheme } from '../../hooks/useAppearance';
import { Icon, type IconName, Row, Text } from '../ui';
import type { Toast } from './overlayStore';
import { useEntranceStyle } from './useEntranceStyle';

const TOAST_DURATION_MS = 3200;
/** The bottom offset clears the tab bar and a pinned button. */
const EDGE_OFFSETS = { top: SPACING.xs, bottom: 78 };

const TONE_ICONS: Record<Toast['tone'], IconName> = {
  reward: 'flash',
  success: 'checkmark-circle',
  warning: 'information-circle',
  error: 'alert-circle',
};

interface ToastViewProps extends Toast {
  edge: 'top' | 'bottom';
  onTimeout: () => void;
}

export function ToastView({ message, tone, edge, onTimeout }: ToastViewProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const entranceStyle = useEntranceStyle(SPACING.xxl);
  useAnnouncement(message);

  useEffect(() => {
    const timer = setTimeout(onTimeout, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [onTimeout]);

  return (
    <Animated.View
      style={[styles.container, { [edge]: insets[edge] + EDGE_OFFSETS[edge] }, entranceStyle]}
    >
      <Row style={[styles.toast, { borderColor: colors[tone] }]}>
        <Icon name={TONE_ICONS[tone]} size={18} color={tone} />
        <Text
          weight={600}
          color={tone === 'reward' ? 'reward' : 'onSurface'}
          style={styles.message}
        >
          {message}
        </Text>
      </Row>
    </Animated.View>
  );
}

const useStyles = createStylesHook(({ colors, cardShadow }) => ({
  container: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.row,
    borderWidth: 1,
    backgroundColor: colors.surface,
    boxShadow: cardShadow,
  },
  message: { flexShrink: 1 },
}));
