import { type ReactNode, useEffect, useReducer } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Column, Row, Text } from '../../../components/ui';
import { SPACING } from '../../../constants/layout';
import type { TongueTwister } from '../../../content/types';
import {
  createTwisterState,
  getTwisterLifeCount,
  isTwisterOver,
  listMissedWordIndexes,
  reduceTwister,
  summarizeTwister,
  TWISTER_LIFE_COUNT,
} from '../../../domain/games/twister';
import { isPassed } from '../../../domain/games/verdicts';
import { useTranslation } from '../../../hooks/useAppearance';
import { useModelAudio } from '../../../hooks/useModelAudio';
import { ListenButtons } from '../frame/ListenButtons';
import { Lives } from '../frame/Lives';
import { RoundFrame } from '../frame/RoundFrame';
import { type RoundProps, useRound } from '../frame/useRound';
import { Playfield } from '../motion/Playfield';
import { Podium } from './Podium';
import { SentenceCard } from './SentenceCard';
import { Stage, StageFloor } from './Stage';
import { Whirlwind } from './Whirlwind';

interface TwisterRoundProps extends Pick<RoundProps, 'onFinish'> {
  twister: TongueTwister;
}

export function TwisterRound({ twister, onFinish }: TwisterRoundProps): ReactNode {
  const { t } = useTranslation();
  const [state, submitRun] = useReducer(reduceTwister, twister, createTwisterState);
  const round = useRound({
    isOver: isTwisterOver(state),
    summary: summarizeTwister(state),
    onFinish,
  });
  const { phase, recorder } = round;
  const audio = useModelAudio();
  const { prefetchText, stopPlayback } = audio;

  useEffect(() => prefetchText(twister.text), [prefetchText, twister.text]);
  useEffect(() => (phase === 'playing' ? stopPlayback : undefined), [phase, stopPlayback]);

  function recordRun(): void {
    stopPlayback();
    recorder.startRecording({
      item: twister,
      onScored: (attemptScore, durationMs) => submitRun({ attemptScore, durationMs }),
    });
  }

  return (
    <RoundFrame
      round={round}
      verdicts={state.verdicts}
      background={<Stage />}
      headerCenter={
        <Text variant="title" align="center">
          {t(`games.twister.${twister.difficulty}`)}
        </Text>
      }
      headerTrailing={<Lives count={getTwisterLifeCount(state)} maxCount={TWISTER_LIFE_COUNT} />}
      prompt={t(phase === 'finished' ? 'games.roundOver' : 'games.twister.prompt')}
      onRecord={recordRun}
    >
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <Column style={styles.stage}>
          <StageFloor />
          <Row flex={1} align="stretch" style={styles.performers}>
            <Playfield>
              {(field) => (
                <Whirlwind
                  text={twister.text}
                  field={field}
                  isFast={recorder.status === 'recording'}
                  isBurst={state.verdicts.some(isPassed)}
                />
              )}
            </Playfield>
            <Column flex={1} justify="flex-end">
              <Podium twisterId={twister.id} />
            </Column>
          </Row>
        </Column>
        <SentenceCard twister={twister} missedWordIndexes={listMissedWordIndexes(state)} />
        <ListenButtons text={twister.text} audio={audio} round={round} />
      </ScrollView>
    </RoundFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg },
  stage: { flex: 1, minHeight: 170 },
  performers: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.xl },
});
