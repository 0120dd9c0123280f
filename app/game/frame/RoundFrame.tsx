import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column, Icon, Row, Touchable } from '../../../components/ui';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../constants/layout';
import type { Verdict } from '../../../domain/games/verdicts';
import { useTranslation } from '../../../hooks/useAppearance';
import { SCENE_COLORS } from '../gameDesigns';
import { Countdown } from './Countdown';
import { PauseMenu } from './PauseMenu';
import { RecordControls, type RecordControlsProps } from './RecordControls';
import { Ribbon } from './Ribbon';
import { useLeaveConfirmation } from './useLeaveConfirmation';
import { VerdictToast } from './VerdictToast';

interface RoundFrameProps extends RecordControlsProps {
  verdicts: Verdict[];
  /** Needed only where verdicts can arrive out of order. */
  latestVerdict?: Verdict;
  /** Fills the screen, behind the status bar too. */
  background: ReactNode;
  headerCenter: ReactNode;
  headerTrailing: ReactNode;
  children: ReactNode;
}

/** Surrounds a scene with the header, record button, verdicts, countdown and pause menu. */
export function RoundFrame({
  verdicts,
  latestVerdict = verdicts.at(-1),
  background,
  headerCenter,
  headerTrailing,
  children,
  ...controlsProps
}: RoundFrameProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { round } = controlsProps;
  const { phase } = round;
  const hasVerdict = verdicts.length > 0;
  useLeaveConfirmation(hasVerdict || round.blockReason === null, round.pausePlay);

  return (
    <View style={styles.screen}>
      <View aria-hidden style={styles.background}>
        {background}
      </View>
      <Column
        aria-hidden={phase === 'paused'}
        flex={1}
        style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
      >
        <Row gap="xs" style={styles.header}>
          <Column align="flex-start" style={styles.headerSide}>
            <Touchable
              aria-label={t('games.pause.button')}
              onPress={round.pausePlay}
              style={styles.pauseButton}
            >
              <Icon name="pause" size={20} />
            </Touchable>
          </Column>
          <Column flex={1}>{headerCenter}</Column>
          <Column align="flex-end" style={styles.headerSide}>
            {headerTrailing}
          </Column>
        </Row>
        <Column flex={1}>
          {children}
          <View style={styles.toast}>
            {latestVerdict && <VerdictToast key={verdicts.length} verdict={latestVerdict} />}
          </View>
          {phase === 'finished' && <Ribbon text={t('games.finished')} />}
        </Column>
        <RecordControls {...controlsProps} />
      </Column>
      {phase === 'countdown' && <Countdown onEnd={round.startPlay} />}
      {phase === 'paused' && <PauseMenu round={round} hasVerdict={hasVerdict} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: SCENE_COLORS.ink },
  background: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  header: { zIndex: 1, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  headerSide: { minWidth: 84 },
  pauseButton: {
    width: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: SCENE_COLORS.highlight,
  },
  toast: {
    position: 'absolute',
    top: 0,
    left: SPACING.lg,
    right: SPACING.lg,
    pointerEvents: 'none',
  },
});
