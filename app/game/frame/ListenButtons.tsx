import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SpeakerIcon } from '../../../components/SpeakerIcon';
import { Row, Text, Touchable } from '../../../components/ui';
import { RADIUS, SPACING } from '../../../constants/layout';
import { useTranslation } from '../../../hooks/useAppearance';
import type { ModelAudio } from '../../../hooks/useModelAudio';
import { SCENE_COLORS } from '../gameDesigns';
import type { Round } from './useRound';

const SPEEDS = ['normal', 'slow'] as const;

interface ListenButtonsProps {
  text: string;
  audio: ModelAudio;
  round: Round;
}

/** Disabled during a recording, which would otherwise capture the model voice. */
export function ListenButtons({ text, audio, round }: ListenButtonsProps): ReactNode {
  const { t } = useTranslation();
  const isDisabled = round.phase !== 'playing' || round.recorder.status !== 'idle';
  return (
    <Row justify="center">
      {SPEEDS.map((speed) => (
        <Touchable
          key={speed}
          aria-label={t(`audio.${speed}`)}
          disabled={isDisabled}
          onPress={() => void audio.playText(text, { speed })}
          style={[styles.button, isDisabled && styles.disabled]}
        >
          <SpeakerIcon audio={audio} text={text} speed={speed} />
          <Text weight={600}>{t(`audio.${speed}`)}</Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: 120,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: SCENE_COLORS.highlight,
    backgroundColor: SCENE_COLORS.panel,
  },
  disabled: { opacity: 0.5 },
});
