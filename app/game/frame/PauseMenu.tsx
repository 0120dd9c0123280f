import type { ReactNode } from 'react';

import { Artwork } from '../../../components/illustrations/Artwork';
import { Button, Message } from '../../../components/ui';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useTranslation } from '../../../hooks/useAppearance';
import { useIsCompactScreen } from '../../../hooks/useIsCompactScreen';
import { useStackNavigation } from '../../navigation/routes';
import { GameEmblem } from './GameEmblem';
import { GameMenu } from './GameMenu';
import { GameRules } from './GameRules';
import { PermissionButton } from './PermissionButton';
import type { BlockReason, Round } from './useRound';

const BLOCK_MESSAGES = {
  offline: { artwork: 'offline', titleKey: 'recording.offline' },
  microphone: { artwork: 'microphoneOff', titleKey: 'recording.microphoneOff' },
  quota: { artwork: 'locked', titleKey: 'recording.errors.quotaExceeded.title' },
} as const;

function BlockMessage({ reason }: { reason: BlockReason }): ReactNode {
  const { t } = useTranslation();
  const { artwork, titleKey } = BLOCK_MESSAGES[reason];
  useAnnouncement(t(titleKey));
  return (
    <Message
      artwork={<Artwork name={artwork} size={200} />}
      title={t(titleKey)}
      body={t(`games.blocked.${reason}`)}
    />
  );
}

/** Shown for a pause, and for as long as something blocks scoring. */
export function PauseMenu({ round, hasVerdict }: { round: Round; hasVerdict: boolean }): ReactNode {
  const navigation = useStackNavigation();
  const { t } = useTranslation();
  const isCompact = useIsCompactScreen();
  const { blockReason, recorder } = round;
  const { game } = round.summary.result;

  const footer = (
    <>
      {blockReason === null && (
        <Button icon="play" label={t('games.pause.resume')} onPress={round.resumePlay} />
      )}
      {blockReason === 'microphone' && (
        <PermissionButton permission={recorder.microphone} requestLabel={t('recording.allow')} />
      )}
      {hasVerdict && (
        <Button
          variant={blockReason === 'quota' ? 'primary' : 'secondary'}
          label={t('games.pause.finish')}
          onPress={round.finishEarly}
        />
      )}
      <Button variant="text" label={t('games.pause.leave')} onPress={() => navigation.goBack()} />
    </>
  );

  return (
    <GameMenu game={game} footer={footer}>
      {blockReason === null ? (
        <>
          <Message
            titleVariant="headline"
            artwork={!isCompact && <GameEmblem game={game} />}
            title={t('games.pause.title')}
          />
          <GameRules game={game} />
        </>
      ) : (
        <BlockMessage reason={blockReason} />
      )}
    </GameMenu>
  );
}
