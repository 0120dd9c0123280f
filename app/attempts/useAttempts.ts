import { useCallback, useEffect, useState } from 'react';

import type { Attempt } from '../../domain/events';
import { useProgress } from '../../hooks/useStores';

type AttemptsState =
  { status: 'loading' } | { status: 'error' } | { status: 'loaded'; attempts: Attempt[] };

/**
 * Loads the attempts of `date`, newest first, and again after each new attempt. The previous result
 * stays until the next one arrives, so the calling component must be keyed by `date`.
 */
export function useAttempts(date: string): { state: AttemptsState; retryLoad: () => void } {
  const loadAttempts = useProgress((store) => store.loadAttempts);
  const attemptCount = useProgress(({ progress }) => progress.attemptCount);
  const [state, setState] = useState<AttemptsState>({ status: 'loading' });

  const startLoad = useCallback(() => {
    loadAttempts(date).then(
      (attempts) => setState({ status: 'loaded', attempts: [...attempts].reverse() }),
      () => setState({ status: 'error' }),
    );
  }, [date, loadAttempts]);

  useEffect(startLoad, [startLoad, attemptCount]);

  function retryLoad(): void {
    setState({ status: 'loading' });
    startLoad();
  }

  return { state, retryLoad };
}
