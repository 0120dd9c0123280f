import { isHangulSyllable } from '@ttobak/korean';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, getTint } from '../../constants/colors';
import { useTheme } from '../../hooks/useAppearance';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type IconTileProps = { color?: ColorName; size?: number } & (
  { icon: IconName } | { glyph: string }
);

/** An icon or one Korean character on a tinted rounded square. */
export function IconTile({ color = 'primary', size = 40, ...content }: IconTileProps): ReactNode {
  const { colors } = useTheme();
  const shape = { width: size, height: size, borderRadius: size * 0.3 };
  return (
    <View aria-hidden style={[styles.tile, shape, { backgroundColor: getTint(colors[color]) }]}>
      {'icon' in content ? (
        <Icon name={content.icon} size={size * 0.52} color={color} />
      ) : (
        <Text
          language="ko"
          variant="title"
          size={size * (isHangulSyllable(content.glyph) ? 0.48 : 0.64)}
          color={color}
          allowFontScaling={false}
        >
          {content.glyph}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
