import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Artwork } from '../../../components/illustrations/Artwork';
import { Message, Screen, ScreenHeader } from '../../../components/ui';
import { useTranslation } from '../../../hooks/useAppearance';
import { usePermission } from '../../../hooks/usePermission';
import { PermissionButton } from '../frame/PermissionButton';

/** Shows the permission prompt in place of `children` until the camera is granted. */
export function CameraGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const camera = usePermission('camera');
  if (camera.status === null) return null;
  if (camera.status === 'granted') return children;

  return (
    <Screen
      header={<ScreenHeader title={t('games.ar.title')} />}
      footer={<PermissionButton permission={camera} requestLabel={t('games.camera.allow')} />}
      contentStyle={styles.content}
    >
      <Message
        titleVariant="headline"
        artwork={<Artwork name="camera" size={220} />}
        title={t(camera.status === 'denied' ? 'games.camera.offTitle' : 'games.camera.askTitle')}
        body={t('games.camera.body')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { justifyContent: 'center' } });
