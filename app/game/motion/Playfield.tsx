import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

export interface FieldSize {
  width: number;
  height: number;
}

/**
 * Fills the free space and draws its sprites once it has been measured. Screen readers skip it:
 * the prompt under the record button names the target.
 */
export function Playfield({ children }: { children: (size: FieldSize) => ReactNode }): ReactNode {
  const [size, setSize] = useState<FieldSize | null>(null);
  return (
    <View
      aria-hidden
      testID="playfield"
      style={styles.field}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
    >
      {size && children(size)}
    </View>
  );
}

const styles = StyleSheet.create({ field: { flex: 1, pointerEvents: 'none' } });
