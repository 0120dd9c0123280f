import { useCallback, useEffect, useRef } from 'react';

/** Returns a check for asynchronous work that must not act after its component is gone. */
export function useIsMounted(): () => boolean {
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);
  return useCallback(() => isMounted.current, []);
}
