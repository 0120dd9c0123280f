import type { ReactNode } from 'react';

import { Text } from './ui';

export function Wordmark({ size }: { size: number }): ReactNode {
  const fontProps = { variant: 'display', size, language: 'en', allowFontScaling: false } as const;
  return (
    <Text role="heading" {...fontProps}>
      Ttobak
      <Text color="reward" {...fontProps}>
        .
      </Text>
    </Text>
  );
}
