import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../constants/layout';
import { useTranslation } from '../hooks/useAppearance';
import { Button, Row } from './ui';

interface ExerciseButtonsProps {
  onListen: () => void;
  onPractise: () => void;
}

/** The footer of a sound's or a pattern's page. */
export function ExerciseButtons({ onListen, onPractise }: ExerciseButtonsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="md" align="stretch">
      <Button
        variant="secondary"
        icon="ear"
        label={t('listening.title')}
        onPress={onListen}
        style={styles.button}
      />
      <Button
        icon="mic"
        label={t('learn.sound.practise')}
        onPress={onPractise}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flex: 1, paddingHorizontal: SPACING.sm } });
