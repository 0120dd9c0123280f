import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RecordButton } from '../../../components/recording/RecordButton';
import { ScoringErrorBanner } from '../../../components/recording/ScoringErrorBanner';
import { STATUS_KEYS } from '../../../components/recording/statusKeys';
import { Column, Text } from '../../../components/ui';
import { RADIUS, SPACING } from '../../../constants/layout';
import { useTranslation } from '../../../hooks/useAppearance';
import { useIsCompactScreen } from '../../../hooks/useIsCompactScreen';
import { SCENE_COLORS } from '../gameDesigns';
import type { Round } from './useRound';

export interface RecordControlsProps {
  round: Round;
  /** Says what to do while nothing is being recorded or scored. */
  prompt: string;
  isRecordDisabled?: boolean;
  /** Lets a recording start while earlier ones are scored. */
  isScoredInBackground?: boolean;
  onRecord: () => void;
}

export function RecordControls({
  round: { phase, recorder },
  prompt,
  isRecordDisabled = false,
  isScoredInBackground = false,
  onRecord,
}: RecordControlsProps): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompactScreen();
  const status = isScoredInBackground && recorder.status === 'scoring' ? 'idle' : recorder.status;
  const canStart = phase === 'playing' && recorder.canRecord && !isRecordDisabled;

  return (
    <Column gap="xs" style={styles.controls}>
      {recorder.error !== null && phase === 'playing' && (
        <View style={styles.banner}>
          <ScoringErrorBanner error={recorder.error} />
        </View>
      )}
      <RecordButton
        status={status}
        size={isCompact ? 64 : 84}
        isDisabled={status === 'idle' && !canStart}
        onStart={onRecord}
        onStop={recorder.stopRecording}
      />
      {/* One line, so that the button never moves under the thumb. */}
      <Text variant="label" size={14} align="center" numberOfLines={1} adjustsFontSizeToFit>
        {status === 'idle' ? prompt : t(STATUS_KEYS[status])}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  controls: { padding: SPACING.md, paddingTop: SPACING.sm },
  banner: { borderRadius: RADIUS.row, backgroundColor: SCENE_COLORS.ink },
});
