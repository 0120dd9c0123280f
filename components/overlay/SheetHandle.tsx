import { type ReactNode, useRef } from 'react';
import { type GestureResponderEvent, View } from 'react-native';
import { type SharedValue, withTiming } from 'react-native-reanimated';

import { RADIUS, SPACING } from '../../constants/layout';
import { DURATION_MS } from '../../constants/motion';
import { createStylesHook } from '../../hooks/useAppearance';

const MIN_CLOSING_DISTANCE = 64;

interface SheetHandleProps {
  /** Receives the distance by which the sheet is dragged down. */
  dragOffset: SharedValue<number>;
  onClose: () => void;
}

/** Dragging it down closes the sheet. Screen readers use the scrim's button instead. */
export function SheetHandle({ dragOffset, onClose }: SheetHandleProps): ReactNode {
  const styles = useStyles();
  const startY = useRef(0);

  function getDragDistance({ nativeEvent }: GestureResponderEvent): number {
    return Math.max(0, nativeEvent.pageY - startY.current);
  }

  function startDrag({ nativeEvent }: GestureResponderEvent): void {
    startY.current = nativeEvent.pageY;
  }

  function cancelDrag(): void {
    dragOffset.set(withTiming(0, { duration: DURATION_MS.fast }));
  }

  function endDrag(event: GestureResponderEvent): void {
    if (getDragDistance(event) >= MIN_CLOSING_DISTANCE) onClose();
    else cancelDrag();
  }

  return (
    <View
      testID="sheet-handle"
      onStartShouldSetResponder={() => true}
      onResponderGrant={startDrag}
      onResponderMove={(event) => dragOffset.set(getDragDistance(event))}
      onResponderRelease={endDrag}
      onResponderTerminate={cancelDrag}
      style={styles.target}
    >
      <View style={styles.bar} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  target: { alignItems: 'center', paddingVertical: SPACING.md },
  bar: { width: 40, height: 4, borderRadius: RADIUS.full, backgroundColor: colors.progressTrack },
}));
