import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createStylesHook } from '../hooks/useAppearance';
import { Card, SectionHeader } from './ui';

/** A titled card with a hairline between its rows. */
export function ListGroup({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <>
      <SectionHeader title={title} />
      <Card contentStyle={styles.content}>
        {Children.map(
          children,
          (row, index) => row && <View style={index > 0 && styles.separator}>{row}</View>,
        )}
      </Card>
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  content: { gap: 0, paddingVertical: 0 },
  separator: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.outline },
}));
