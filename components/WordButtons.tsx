import type { ReactNode } from 'react';

import { RADIUS, SPACING } from '../constants/layout';
import type { ContentItem } from '../content/types';
import { createStylesHook, useTranslation } from '../hooks/useAppearance';
import { useFontScale } from '../hooks/useFontScale';
import type { ModelAudio } from '../hooks/useModelAudio';
import { Meaning } from './Meaning';
import { SpeakerIcon } from './SpeakerIcon';
import { Row, Text, Touchable } from './ui';

/** At the default text size. Three buttons wrap below it, so that no meaning breaks mid-word. */
const MIN_BUTTON_WIDTH = 78;

interface WordButtonsProps {
  words: ContentItem[];
  audio: ModelAudio;
}

/** Contrasting words side by side, each played by a tap. */
export function WordButtons({ words, audio }: WordButtonsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const fontScale = useFontScale();
  const flexBasis = words.length === 3 ? MIN_BUTTON_WIDTH * fontScale : '45%';
  return (
    <Row isWrapping align="stretch">
      {words.map(({ id, text, translations }) => (
        <Touchable
          key={id}
          aria-label={t('audio.play', { text })}
          onPress={() => void audio.playText(text)}
          style={[styles.button, { flexBasis }]}
        >
          <Row gap="xs">
            <SpeakerIcon audio={audio} text={text} />
            <Text language="ko" variant="title" size={18}>
              {text}
            </Text>
          </Row>
          <Meaning
            translations={translations}
            variant="caption"
            color="onSurfaceVariant"
            align="center"
          />
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.sm,
    borderRadius: RADIUS.row,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceHigh,
  },
}));
