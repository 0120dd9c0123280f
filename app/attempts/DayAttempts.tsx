import type { ReactNode } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet } from 'react-native';

import { Artwork } from '../../components/illustrations/Artwork';
import { Button, Message } from '../../components/ui';
import { SPACING } from '../../constants/layout';
import { useTheme, useTranslation } from '../../hooks/useAppearance';
import { AttemptList } from './AttemptList';
import { useAttempts } from './useAttempts';

export function DayAttempts({ date }: { date: string }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { state, retryLoad } = useAttempts(date);

  if (state.status === 'loaded' && state.attempts.length > 0) {
    return <AttemptList attempts={state.attempts} />;
  }
  return (
    <ScrollView contentContainerStyle={styles.centered}>
      {state.status === 'loading' && (
        <ActivityIndicator
          aria-label={t('progress.attempts.loading')}
          size="large"
          color={colors.primary}
        />
      )}
      {state.status === 'loaded' && (
        <Message
          artwork={<Artwork name="emptyChart" size={160} />}
          title={t('progress.attempts.empty.title')}
          body={t('progress.attempts.empty.body')}
        />
      )}
      {state.status === 'error' && (
        <>
          <Message
            artwork={<Artwork name="error" size={160} />}
            title={t('progress.attempts.error.title')}
            body={t('progress.attempts.error.body')}
          />
          <Button icon="refresh" label={t('common.retry')} onPress={retryLoad} />
        </>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xl, padding: SPACING.xl },
});
