import type { ReactNode } from 'react';

import { Artwork } from '../../components/illustrations/Artwork';
import { Card, Column, IconTile, Message, Row, ScaleIn, Text } from '../../components/ui';
import { RADIUS } from '../../constants/layout';
import type { Feedback, SoundFeedback } from '../../domain/feedback';
import { useTranslation } from '../../hooks/useAppearance';

const ADVICE_ICONS = {
  unreadWord: 'chatbox-ellipses',
  unclearWord: 'ear',
  fluency: 'speedometer',
} as const;

/** Feedback that blames no single sound, or the celebration when nothing needs fixing. */
export function AdviceCard({
  feedback,
}: {
  feedback: Exclude<Feedback, SoundFeedback>;
}): ReactNode {
  const { t } = useTranslation();
  const title = t(
    `result.advice.${feedback.kind}.title`,
    'word' in feedback ? { word: feedback.word } : {},
  );
  const body = t(`result.advice.${feedback.kind}.body`);

  return (
    <Card radius={RADIUS.card}>
      {feedback.kind === 'none' ? (
        <Message
          title={title}
          body={body}
          artwork={
            <ScaleIn>
              <Artwork name="celebration" size={130} />
            </ScaleIn>
          }
        />
      ) : (
        <Row align="flex-start" gap="md">
          <IconTile icon={ADVICE_ICONS[feedback.kind]} color="warning" size={46} />
          <Column flex={1} gap="xs">
            <Text role="heading" variant="subtitle">
              {title}
            </Text>
            <Text color="onSurfaceVariant">{body}</Text>
          </Column>
        </Row>
      )}
    </Card>
  );
}
