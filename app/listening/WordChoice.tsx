import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Meaning } from '../../components/Meaning';
import { SpeakerIcon } from '../../components/SpeakerIcon';
import { Icon, Text, Touchable } from '../../components/ui';
import { getTint } from '../../constants/colors';
import { RADIUS, SPACING } from '../../constants/layout';
import type { ContentItem } from '../../content/types';
import { createStylesHook, useTranslation } from '../../hooks/useAppearance';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen';
import type { ModelAudio } from '../../hooks/useModelAudio';

/** After the answer, `neutral` is a word that was neither played nor selected. */
export type ChoiceState = 'unanswered' | 'correct' | 'incorrect' | 'neutral';

interface WordChoiceProps {
  word: ContentItem;
  state: ChoiceState;
  audio: ModelAudio;
  flexBasis: `${number}%`;
  onPress: () => void;
}

export function WordChoice({
  word: { text, translations },
  state,
  audio,
  flexBasis,
  onPress,
}: WordChoiceProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompact = useIsCompactScreen();
  const isUnanswered = state === 'unanswered';
  return (
    <Touchable
      aria-label={isUnanswered ? text : t('audio.play', { text })}
      accessibilityLanguage={isUnanswered ? 'ko' : undefined}
      disabled={isUnanswered && audio.playback?.status === 'loading'}
      onPress={onPress}
      style={[
        styles.choice,
        { flexBasis, minHeight: isCompact ? 88 : 132 },
        state === 'correct' && styles.correct,
        state === 'incorrect' && styles.incorrect,
      ]}
    >
      <Text
        language="ko"
        variant={isCompact ? 'headline' : 'display'}
        size={isCompact ? 26 : 34}
        maxFontSizeMultiplier={1.2}
      >
        {text}
      </Text>
      <Meaning
        translations={translations}
        variant="caption"
        color={isUnanswered ? 'onSurfaceVariant' : 'onSurface'}
        align="center"
      />
      {!isUnanswered && (
        <View style={styles.icons}>
          <SpeakerIcon audio={audio} text={text} />
          {state === 'correct' && <Icon name="checkmark-circle" size={20} color="success" />}
          {state === 'incorrect' && <Icon name="close-circle" size={20} color="error" />}
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  choice: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.xl,
    paddingBottom: SPACING.md,
    borderRadius: RADIUS.tile,
    borderWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.control,
  },
  correct: { borderColor: colors.success, backgroundColor: getTint(colors.success) },
  incorrect: { borderColor: colors.error, backgroundColor: getTint(colors.error) },
  icons: {
    position: 'absolute',
    top: 6,
    left: SPACING.sm,
    right: SPACING.sm,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
}));
