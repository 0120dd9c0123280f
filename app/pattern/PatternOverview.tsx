import type { Pattern } from '@ttobak/korean';
import type { ReactNode } from 'react';

import { Card, IconTile, Row, Text } from '../../components/ui';
import { RADIUS } from '../../constants/layout';
import { useTranslation } from '../../hooks/useAppearance';

/** `vowel` shows the seven basic vowels: ㅐ sounds the same as ㅔ. */
const PATTERN_JAMO: Record<Pattern, string> = {
  final: 'ㄱㄴㄷㄹㅁㅂㅇ',
  aspirated: 'ㅋㅌㅍㅊ',
  tense: 'ㄲㄸㅃㅆㅉ',
  rl: 'ㄹ',
  complexVowel: 'ㅘㅙㅚㅝㅞㅟㅢ',
  glide: 'ㅑㅒㅕㅖㅛㅠ',
  vowel: 'ㅏㅓㅗㅜㅡㅣㅔ',
};

export function PatternOverview({ pattern }: { pattern: Pattern }): ReactNode {
  const { t } = useTranslation();
  const letters = PATTERN_JAMO[pattern].split('');
  return (
    <Card radius={RADIUS.card}>
      <Row
        accessible
        aria-label={letters.join(', ')}
        accessibilityLanguage="ko"
        isWrapping
        gap="xs"
      >
        {letters.map((jamo) => (
          <IconTile key={jamo} glyph={jamo} size={38} />
        ))}
      </Row>
      <Text>{t(`progress.pattern.descriptions.${pattern}`)}</Text>
    </Card>
  );
}
