import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName, Row } from '../../../components/ui';
import type { ColorName } from '../../../constants/colors';
import { RADIUS } from '../../../constants/layout';
import { useTheme } from '../../../hooks/useAppearance';
import { SCENE_COLORS } from '../gameDesigns';
import { SceneText } from '../SceneText';

interface CounterProps {
  icon: IconName;
  text: string;
  /** Replaces `text` for screen readers. */
  label: string;
  color?: ColorName;
}

export function Counter({ icon, text, label, color = 'onSurface' }: CounterProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Row accessible aria-label={label} gap="xs" style={styles.counter}>
      <Icon name={icon} size={16} color={color} />
      <SceneText text={text} size={16} color={colors[color]} />
    </Row>
  );
}

const styles = StyleSheet.create({
  counter: {
    height: 36,
    paddingHorizontal: 10,
    borderRadius: RADIUS.full,
    backgroundColor: SCENE_COLORS.panel,
  },
});
