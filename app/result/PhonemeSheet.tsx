import type { PhonemeScore } from '@ttobak/api';
import { type ReactNode, useState } from 'react';

import { SoundOverview } from '../../components/SoundOverview';
import { Button, Row, Text, Touchable } from '../../components/ui';
import { WordButtons } from '../../components/WordButtons';
import { RADIUS, SPACING } from '../../constants/layout';
import { getScoreBand } from '../../constants/scoreBands';
import { findMinimalPairSets } from '../../content/minimalPairs';
import { getSoundGuide } from '../../content/sounds';
import type { ContentItem } from '../../content/types';
import { createStylesHook, useTheme, useTranslation } from '../../hooks/useAppearance';
import { useModelAudio } from '../../hooks/useModelAudio';
import { usePreferences } from '../../hooks/useStores';
import { AspirationGauge } from './AspirationGauge';

/** Prefers a set that contrasts the expected sound with the one that was heard. */
function getContrastWords({ jamo, position, recognizedJamo }: PhonemeScore): ContentItem[] {
  const sets = findMinimalPairSets(jamo, position);
  const set =
    sets.find(({ words }) => words.some((word) => word.jamo === recognizedJamo)) ?? sets.at(0);
  return set?.words ?? [getSoundGuide(jamo, position).example];
}

interface PhonemeSheetProps {
  /** The phonemes of one syllable. */
  phonemes: PhonemeScore[];
  initialPhoneme: PhonemeScore;
  onPractise: (phoneme: PhonemeScore) => void;
}

export function PhonemeSheet({
  phonemes,
  initialPhoneme,
  onPractise,
}: PhonemeSheetProps): ReactNode {
  const { t } = useTranslation();
  const audio = useModelAudio();
  const { colors } = useTheme();
  const styles = useStyles();
  const nativeLang = usePreferences((preferences) => preferences.nativeLang);
  const [selectedPhoneme, setSelectedPhoneme] = useState(initialPhoneme);
  const { jamo, position, ipa, isAttributed, score, voiceOnsetTimeMs } = selectedPhoneme;

  return (
    <>
      <Row role="tablist">
        {phonemes.map((phoneme) => {
          const band = getScoreBand(phoneme.score);
          const roundedScore = Math.round(phoneme.score);
          const isSelected = phoneme === selectedPhoneme;
          return (
            <Touchable
              key={phoneme.position}
              role="tab"
              aria-label={t('result.scoreOf', {
                text: `${t(`positions.${phoneme.position}`)} ${phoneme.jamo}`,
                score: roundedScore,
              })}
              aria-selected={isSelected}
              onPress={() => setSelectedPhoneme(phoneme)}
              style={[styles.tab, isSelected && { borderColor: colors[band] }]}
            >
              <Text language="ko" variant="title">
                {phoneme.jamo}
              </Text>
              <Text language="en" variant="subtitle" color={band}>
                {roundedScore}
              </Text>
            </Touchable>
          );
        })}
      </Row>
      {!isAttributed && getScoreBand(score) !== 'success' && (
        <Text variant="caption" color="onSurfaceVariant">
          {t('result.sheet.unattributed')}
        </Text>
      )}
      <SoundOverview jamo={jamo} position={position} ipa={ipa} />
      {voiceOnsetTimeMs !== undefined && (
        <AspirationGauge phoneme={selectedPhoneme} voiceOnsetTimeMs={voiceOnsetTimeMs} />
      )}
      <Text language={nativeLang}>{getSoundGuide(jamo, position).advice[nativeLang].tip}</Text>
      <WordButtons words={getContrastWords(selectedPhoneme)} audio={audio} />
      <Button
        label={t('result.sheet.practise', { jamo })}
        onPress={() => onPractise(selectedPhoneme)}
      />
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  tab: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    borderRadius: RADIUS.row,
    borderWidth: 1.5,
    borderColor: 'transparent',
    backgroundColor: colors.surfaceHigh,
  },
}));
