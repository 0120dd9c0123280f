import type { TextAnalysis, WordSegment } from '@ttobak/korean';
import type { ReactNode } from 'react';

import { Row, Text } from '../../components/ui';
import { useTranslation } from '../../hooks/useAppearance';

const FONT_SIZE = 18;

/** The pronunciation in brackets, with the syllables that differ from the spelling highlighted. */
export function SpokenForm({
  analysis: { words, syllables, pronunciation },
}: {
  analysis: TextAnalysis;
}): ReactNode {
  const { t } = useTranslation();

  function renderSegment(segment: WordSegment): ReactNode {
    if (segment.kind === 'unscored') return null;
    const { written, spoken } = syllables[segment.syllableIndex];
    if (spoken === written) return spoken;
    return (
      <Text key={segment.syllableIndex} language="ko" size={FONT_SIZE} weight={800} color="primary">
        {spoken}
      </Text>
    );
  }

  const spokenWords = words.filter(({ segments }) =>
    segments.some(({ kind }) => kind === 'syllable'),
  );
  return (
    <Row
      accessible
      aria-label={t('practice.spokenForm', { text: pronunciation })}
      isWrapping
      justify="center"
      gap="xs"
      style={{ rowGap: 0 }}
    >
      {spokenWords.map(({ segments }, index) => (
        <Text key={index} language="ko" size={FONT_SIZE} color="onSurfaceVariant">
          {index === 0 && '['}
          {segments.map(renderSegment)}
          {index === spokenWords.length - 1 && ']'}
        </Text>
      ))}
    </Row>
  );
}
