import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '../../components/ui';
import { RADIUS } from '../../constants/layout';
import { createStylesHook, useTranslation } from '../../hooks/useAppearance';

const TABS = [
  { name: 'Home', icon: 'home', labelKey: 'tabs.home' },
  { name: 'Learn', icon: 'book', labelKey: 'tabs.learn' },
  { name: 'Games', icon: 'game-controller', labelKey: 'tabs.games' },
  { name: 'Progress', icon: 'stats-chart', labelKey: 'tabs.progress' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, icon, labelKey }) => {
        const isSelected = state.routes[state.index].name === name;
        const color = isSelected ? 'onSurface' : 'onSurfaceVariant';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={t(labelKey)}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            {isSelected && <View style={styles.indicator} />}
            <Icon name={isSelected ? icon : `${icon}-outline`} color={color} />
            <Text
              variant="caption"
              size={12}
              weight={isSelected ? 600 : 400}
              color={color}
              maxFontSizeMultiplier={1.2}
            >
              {t(labelKey)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopLeftRadius: RADIUS.tile,
    borderTopRightRadius: RADIUS.tile,
    backgroundColor: colors.surface,
    boxShadow: `0 -1px 0 ${colors.outline}`,
  },
  tab: { flex: 1, minHeight: 58, alignItems: 'center', justifyContent: 'center', gap: 2 },
  indicator: {
    position: 'absolute',
    top: 0,
    width: '50%',
    height: 2,
    backgroundColor: colors.onSurface,
  },
}));
