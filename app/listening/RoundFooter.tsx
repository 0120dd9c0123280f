import type { ReactNode } from 'react';

import { Banner, Button, Column, Text } from '../../components/ui';
import type { ContentItem } from '../../content/types';
import { useTranslation } from '../../hooks/useAppearance';

/** Reserved before the answer, so that the choices stay still when the feedback appears. */
const FEEDBACK_HEIGHT = 66;

interface RoundFooterProps {
  target: ContentItem;
  selectedWordId: string | undefined;
  onNext: () => void;
}

export function RoundFooter({ target, selectedWordId, onNext }: RoundFooterProps): ReactNode {
  const { t } = useTranslation();
  const isAnswered = selectedWordId !== undefined;
  const isCorrect = selectedWordId === target.id;
  return (
    <>
      <Column justify="center" style={{ minHeight: FEEDBACK_HEIGHT }}>
        {isAnswered ? (
          <Banner
            icon={isCorrect ? 'checkmark-circle' : 'close-circle'}
            color={isCorrect ? 'success' : 'error'}
            message={
              isCorrect ? t('listening.correct') : t('listening.incorrect', { text: target.text })
            }
            detail={t('listening.compare')}
          />
        ) : (
          <Text color="onSurfaceVariant" align="center">
            {t('listening.hint')}
          </Text>
        )}
      </Column>
      <Button label={t('common.next')} isDisabled={!isAnswered} onPress={onNext} />
    </>
  );
}
