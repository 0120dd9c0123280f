import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCRIM_COLOR } from '../../constants/colors';
import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/layout';
import { createStylesHook, useTranslation } from '../../hooks/useAppearance';
import type { Overlay } from './overlayStore';
import { SheetHandle } from './SheetHandle';
import { useEntranceStyle } from './useEntranceStyle';

export function OverlayPanel({ kind, content, onClose }: Overlay): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isSheet = kind === 'sheet';
  const entranceStyle = useEntranceStyle(isSheet ? 160 : SPACING.xl);
  const dragOffset = useSharedValue(0);
  // `entranceStyle` sets the transform.
  const dragStyle = useAnimatedStyle(() => ({ top: dragOffset.get() }));

  return (
    <View
      style={[
        styles.scrim,
        isSheet ? styles.sheetScrim : styles.dialogScrim,
        { paddingTop: insets.top + MIN_TOUCH_SIZE },
      ]}
    >
      <Pressable
        role="button"
        aria-label={t('common.dismiss')}
        onPress={onClose}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View
        style={[styles.panel, styles[kind], entranceStyle, dragStyle]}
        onAccessibilityEscape={onClose}
      >
        {isSheet && <SheetHandle dragOffset={dragOffset} onClose={onClose} />}
        <ScrollView
          bounces={false}
          contentContainerStyle={
            isSheet
              ? [styles.sheetContent, { paddingBottom: insets.bottom + SPACING.lg }]
              : styles.dialogContent
          }
        >
          {content}
        </ScrollView>
      </Animated.View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  scrim: { flex: 1, alignItems: 'center', backgroundColor: SCRIM_COLOR },
  sheetScrim: { justifyContent: 'flex-end' },
  dialogScrim: { justifyContent: 'center', paddingHorizontal: SPACING.xl, paddingBottom: 64 },
  panel: { width: '100%', flexShrink: 1, backgroundColor: colors.surface },
  sheet: {
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  dialog: { maxWidth: 360, borderRadius: RADIUS.card, borderWidth: 1, borderColor: colors.outline },
  sheetContent: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  dialogContent: { padding: 22 },
}));
