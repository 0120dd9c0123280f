import { MAX_RECORDING_MS } from '@ttobak/api';
import { type ReactNode, useEffect, useState } from 'react';

import { Text } from '../../components/ui';

const SECOND_MS = 1000;

function formatDuration(durationMs: number): string {
  return `0:${String(durationMs / SECOND_MS).padStart(2, '0')}`;
}

/** Counts from when it mounts. */
export function RecordingTimer(): ReactNode {
  const [elapsedMs, setElapsedMs] = useState(0);
  useEffect(() => {
    const timer = setInterval(
      () => setElapsedMs((previousMs) => previousMs + SECOND_MS),
      SECOND_MS,
    );
    return () => clearInterval(timer);
  }, []);
  return (
    <Text
      aria-hidden
      language="en"
      variant="caption"
      color="onSurfaceVariant"
      allowFontScaling={false}
      style={{ fontVariant: ['tabular-nums'] }}
    >
      {formatDuration(elapsedMs)} / {formatDuration(MAX_RECORDING_MS)}
    </Text>
  );
}
