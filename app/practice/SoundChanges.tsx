import type { TextAnalysis } from '@ttobak/korean';
import { groupBy, uniq } from 'es-toolkit';
import type { ReactNode } from 'react';

import { Column, Icon, Row, Text } from '../../components/ui';
import { getOpaqueTint } from '../../constants/colors';
import { RADIUS, SPACING } from '../../constants/layout';
import { createStylesHook, useAppearance } from '../../hooks/useAppearance';

/** Explains each distinct sound change in one line of the learner's native language. */
export function SoundChanges({
  analysis: { appliedRules, syllables },
}: {
  analysis: TextAnalysis;
}): ReactNode {
  const styles = useStyles();
  const { t, language: nativeLang } = useAppearance().nativeTranslator;
  if (appliedRules.length === 0) return null;

  function formatChange(syllableIndexes: number[]): string {
    const changedSyllables = syllableIndexes.map((index) => syllables[index]);
    const written = changedSyllables.map((syllable) => syllable.written).join('');
    const spoken = changedSyllables.map((syllable) => syllable.spoken).join('');
    return `${written} → ${spoken}`;
  }

  const rulesByExplanation = groupBy(appliedRules, ({ id, fromJamo, toJamo, triggerJamo }) =>
    t(`rules.${id}.explanation`, { fromJamo, toJamo, triggerJamo }),
  );
  return (
    <Row align="flex-start" gap="md" style={styles.panel}>
      <Icon name="bulb" size={20} color="primary" />
      <Column flex={1} gap="md">
        {Object.entries(rulesByExplanation).map(([explanation, rules]) => (
          <Column key={explanation} accessible>
            <Row isWrapping style={styles.heading}>
              <Text language="ko" weight={800}>
                {uniq(rules.map((rule) => formatChange(rule.syllableIndexes))).join(', ')}
              </Text>
              <Text language={nativeLang} variant="label" color="primary">
                {t(`rules.${rules[0].id}.name`)}
              </Text>
            </Row>
            <Text language={nativeLang} size={14}>
              {explanation}
            </Text>
          </Column>
        ))}
      </Column>
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  panel: {
    padding: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: getOpaqueTint(colors, 'primary'),
  },
  heading: { rowGap: 0 },
}));
