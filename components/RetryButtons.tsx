import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Row } from './ui';

interface RetryButtonsProps {
  retryLabel: string;
  continueLabel: string;
  onRetry: () => void;
  onContinue: () => void;
}

/** The footer of a result: repeat the exercise, or continue. */
export function RetryButtons({
  retryLabel,
  continueLabel,
  onRetry,
  onContinue,
}: RetryButtonsProps): ReactNode {
  return (
    <Row gap="md" align="stretch">
      <Button
        variant="secondary"
        icon="refresh"
        label={retryLabel}
        onPress={onRetry}
        style={styles.button}
      />
      <Button label={continueLabel} onPress={onContinue} style={styles.button} />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
