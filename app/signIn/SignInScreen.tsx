import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { GoogleSignInPanel } from '../../components/account/GoogleSignInPanel';
import { Artwork } from '../../components/illustrations/Artwork';
import { useOverlay } from '../../components/overlay/useOverlay';
import { Button, Column, Message, Screen, Text } from '../../components/ui';
import { Wordmark } from '../../components/Wordmark';
import { useTranslation } from '../../hooks/useAppearance';
import { useGoogleSignIn } from '../../hooks/useGoogleSignIn';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen';
import { useSession } from '../../hooks/useStores';
import { LegalLinks } from '../legal/LegalLinks';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const { reportSaveError } = useOverlay();
  const { height } = useWindowDimensions();
  const isCompact = useIsCompactScreen();
  const continueAsGuest = useSession((session) => session.continueAsGuest);
  const googleSignIn = useGoogleSignIn();

  return (
    <Screen contentStyle={{ paddingBottom: 0 }}>
      <Column align="center" justify="center" gap={isCompact ? 'sm' : 'lg'} style={{ flexGrow: 1 }}>
        <Artwork name="welcome" size={height / (isCompact ? 4 : 3)} />
        <Wordmark size={isCompact ? 36 : 44} />
        <Message
          titleVariant={isCompact ? 'subtitle' : 'title'}
          title={t('signIn.promise')}
          body={t('signIn.explanation')}
        />
      </Column>
      <Column gap="sm">
        <GoogleSignInPanel {...googleSignIn} />
        <Button
          label={t('signIn.guest')}
          isDisabled={googleSignIn.status === 'busy'}
          onPress={() => void continueAsGuest().catch(reportSaveError)}
        />
      </Column>
      <Column>
        <Text variant="caption" color="onSurfaceVariant" align="center">
          {t('signIn.storageNote')}
        </Text>
        <LegalLinks />
      </Column>
    </Screen>
  );
}
