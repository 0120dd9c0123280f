import { FINALS, type Pattern, PATTERN_JAMO } from '@ttobak/korean';
import type { ReactNode } from 'react';

import { Card, Row, Text } from '../../components/ui';
import { RADIUS } from '../../constants/layout';
import { useTranslation } from '../../hooks/useAppearance';

/** `vowel` shows the seven basic vowels: ㅐ sounds the same as ㅔ. */
const DISPLAYED_JAMO = { ...PATTERN_JAMO, final: FINALS, vowel: [...'ㅏㅓㅗㅜㅡㅣㅔ'] };

export function PatternOverview({ pattern }: { pattern: Pattern }): ReactNode {
  const { t } = useTranslation();
  const letters = DISPLAYED_JAMO[pattern];
  return (
    <Card radius={RADIUS.card}>
      <Row
        accessible
        aria-label={letters.join(', ')}
        accessibilityLanguage="ko"
        isWrapping
        gap="md"
      >
        {letters.map((jamo) => (
          <Text
            key={jamo}
            language="ko"
            variant="headline"
            size={28}
            color="primary"
            allowFontScaling={false}
          >
            {jamo}
          </Text>
        ))}
      </Row>
      <Text>{t(`progress.pattern.descriptions.${pattern}`)}</Text>
    </Card>
  );
}
