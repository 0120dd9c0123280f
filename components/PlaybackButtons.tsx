import { SLOW_SPEECH_RATE } from '@ttobak/api';
import type { ReactNode } from 'react';

import { CONTROL_HEIGHT, RADIUS, SPACING } from '../constants/layout';
import { createStylesHook, useTranslation } from '../hooks/useAppearance';
import type { ModelAudio } from '../hooks/useModelAudio';
import { SpeakerIcon } from './SpeakerIcon';
import { Row, Text, Touchable } from './ui';

const SPEEDS = ['normal', 'slow'] as const;

export function PlaybackButtons({ text, audio }: { text: string; audio: ModelAudio }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap="md" align="stretch">
      {SPEEDS.map((speed) => (
        <Touchable
          key={speed}
          aria-label={t(`audio.${speed}`)}
          onPress={() => void audio.playText(text, { speed })}
          style={styles.button}
        >
          <SpeakerIcon audio={audio} text={text} speed={speed} />
          <Text variant="subtitle">{t(`audio.${speed}`)}</Text>
          {speed === 'slow' && (
            <Text variant="label" color="onSurfaceVariant">
              {SLOW_SPEECH_RATE}×
            </Text>
          )}
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    flex: 1,
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.control,
  },
}));
