import { Linking } from 'react-native';

import { useOverlay } from '../components/overlay/useOverlay';
import { useTranslation } from './useAppearance';

/** Returns a function that opens `url` in another app, and shows a toast if none handles it. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  const { showToast } = useOverlay();
  return (url) => {
    Linking.openURL(url).catch(() =>
      showToast({ message: t('settings.linkFailed'), tone: 'error' }),
    );
  };
}
