import type { ReactNode } from 'react';

import { RecordingBlockedBanner } from '../../components/recording/RecordingBlockedBanner';
import { Column, IconButton, Row, Screen, Text } from '../../components/ui';
import { useTranslation } from '../../hooks/useAppearance';
import { usePermission } from '../../hooks/usePermission';
import { useProgress } from '../../hooks/useStores';
import { useStackNavigation } from '../navigation/routes';
import { ChallengeCard } from './ChallengeCard';
import { DiagnosisCard } from './DiagnosisCard';
import { LevelCard } from './LevelCard';
import { SearchField } from './SearchField';
import { ShortcutCards } from './ShortcutCards';

export function HomeScreen(): ReactNode {
  const navigation = useStackNavigation();
  const { t, formatDate } = useTranslation();
  const today = useProgress((state) => state.today);
  const microphone = usePermission('microphone');

  return (
    <Screen>
      <Row>
        <Column flex={1}>
          <Text variant="caption" color="onSurfaceVariant">
            {formatDate(today, { weekday: 'long', month: 'long', day: 'numeric' })}
          </Text>
          <Text role="heading" variant="headline" language="ko">
            안녕하세요!
          </Text>
        </Column>
        <IconButton
          icon="settings-outline"
          label={t('common.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      </Row>
      <SearchField />
      <RecordingBlockedBanner microphone={microphone} />
      <LevelCard />
      <ChallengeCard />
      <ShortcutCards />
      <DiagnosisCard />
    </Screen>
  );
}
