import type { ReactNode } from 'react';

import { GoogleSignInPanel } from '../../components/account/GoogleSignInPanel';
import { useOverlay } from '../../components/overlay/useOverlay';
import { Card, Column, IconTile, Row, Text } from '../../components/ui';
import { RADIUS } from '../../constants/layout';
import { useTranslation } from '../../hooks/useAppearance';
import { useGoogleSignIn } from '../../hooks/useGoogleSignIn';
import { useSession } from '../../hooks/useStores';

export function ProfileCard(): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useOverlay();
  const user = useSession((session) => session.user);
  const googleSignIn = useGoogleSignIn(() =>
    showToast({ message: t('signIn.done'), tone: 'success' }),
  );
  const name = user
    ? (user.displayName ?? t('settings.profile.account'))
    : t('settings.profile.guest');

  return (
    <Card radius={RADIUS.card}>
      <Row gap="md">
        <IconTile icon={user ? 'person' : 'person-outline'} size={46} />
        <Column flex={1}>
          <Text variant="title" numberOfLines={2}>
            {name}
          </Text>
          {user?.email && (
            <Text
              variant="caption"
              color="onSurfaceVariant"
              numberOfLines={1}
              ellipsizeMode="middle"
            >
              {user.email}
            </Text>
          )}
        </Column>
      </Row>
      <Text variant="caption" color="onSurfaceVariant">
        {t(user ? 'settings.profile.accountNote' : 'settings.profile.guestNote')}
      </Text>
      {!user && <GoogleSignInPanel {...googleSignIn} />}
    </Card>
  );
}
