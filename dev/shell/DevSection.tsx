import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { COLORS } from './colors';

interface DevSectionProps {
  title: string;
  description: string;
  errorMessage?: string;
  children: ReactNode;
}

export function DevSection({
  title,
  description,
  errorMessage,
  children,
}: DevSectionProps): ReactElement {
  return (
    <View>
      <Text role="heading" style={styles.title}>
        {title}
      </Text>
      <Text style={styles.description}>{description}</Text>
      <View style={styles.buttons}>{children}</View>
      {errorMessage !== undefined && (
        <Text role="alert" style={styles.error}>
          {errorMessage}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { color: COLORS.text, fontSize: 15, fontWeight: '600' },
  description: { marginTop: 2, color: COLORS.secondaryText, fontSize: 13 },
  buttons: { marginTop: 10, flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  error: { marginTop: 8, color: COLORS.error, fontSize: 13 },
});
