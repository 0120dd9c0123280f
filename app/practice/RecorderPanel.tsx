import type { AttemptScore } from '@ttobak/api';
import { type ReactNode, useState } from 'react';

import { LevelMeter } from '../../components/recording/LevelMeter';
import { RecordButton } from '../../components/recording/RecordButton';
import { RecordingBlockedBanner } from '../../components/recording/RecordingBlockedBanner';
import { ScoringErrorBanner } from '../../components/recording/ScoringErrorBanner';
import { STATUS_KEYS } from '../../components/recording/statusKeys';
import { Row, Text } from '../../components/ui';
import type { PracticeItem } from '../../domain/practice';
import { useTranslation } from '../../hooks/useAppearance';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen';
import { type ScoringResult, useSpeechScoring } from '../../hooks/useSpeechScoring';
import { RecordingTimer } from './RecordingTimer';

interface RecorderPanelProps {
  item: PracticeItem;
  onStart: () => void;
  onScored: (score: AttemptScore) => Promise<void>;
}

export function RecorderPanel({ item, onStart, onScored }: RecorderPanelProps): ReactNode {
  const { t } = useTranslation();
  const scoring = useSpeechScoring();
  const isCompact = useIsCompactScreen();
  const [result, setResult] = useState<ScoringResult | null>(null);
  const isSaving = result !== null && 'score' in result;
  const status = isSaving ? 'scoring' : scoring.status;

  function startRecording(): void {
    onStart();
    setResult(null);
    scoring.startRecording({
      item,
      isSoundLesson: item.source === 'stage',
      onResult: (newResult) => {
        setResult(newResult);
        if ('score' in newResult) void onScored(newResult.score);
      },
    });
  }

  return (
    <>
      <RecordingBlockedBanner microphone={scoring.microphone} />
      {scoring.canRecord && status === 'idle' && result !== null && 'error' in result && (
        <ScoringErrorBanner error={result.error} onRetry={() => setResult(null)} />
      )}
      {status === 'recording' && (
        <Row justify="center" gap="md">
          <LevelMeter />
          <RecordingTimer />
        </Row>
      )}
      <RecordButton
        status={status}
        size={isCompact ? 64 : 88}
        isDisabled={!scoring.canRecord}
        onStart={startRecording}
        onStop={scoring.stopRecording}
      />
      <Text
        variant="label"
        size={14}
        align="center"
        color={scoring.canRecord ? 'onSurface' : 'onSurfaceVariant'}
      >
        {t(STATUS_KEYS[status])}
      </Text>
    </>
  );
}
