import Constants from 'expo-constants';
import type { ReactNode } from 'react';

import { Column, Screen, ScreenHeader, Text } from '../../components/ui';
import { Wordmark } from '../../components/Wordmark';
import { SPACING } from '../../constants/layout';
import { useTranslation } from '../../hooks/useAppearance';
import { AboutSection } from './AboutSection';
import { AccountSection } from './AccountSection';
import { AppearanceSection } from './AppearanceSection';
import { LearningSection } from './LearningSection';
import { ProfileCard } from './ProfileCard';
import { ReminderSection } from './ReminderSection';
import { SubscriptionCard } from './SubscriptionCard';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const version = Constants.expoConfig?.version;
  return (
    <Screen header={<ScreenHeader title={t('common.settings')} />}>
      <ProfileCard />
      <SubscriptionCard />
      <LearningSection />
      <ReminderSection />
      <AppearanceSection />
      <AboutSection />
      <AccountSection />
      <Column align="center" gap="xs" style={{ marginTop: SPACING.md }}>
        <Wordmark size={26} />
        {version && (
          <Text variant="caption" color="onSurfaceVariant">
            {t('settings.version', { version })}
          </Text>
        )}
      </Column>
    </Screen>
  );
}
