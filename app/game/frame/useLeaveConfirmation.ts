import { usePreventRemove } from '@react-navigation/native';

import { useOverlay } from '../../../components/overlay/useOverlay';
import { useTranslation } from '../../../hooks/useAppearance';
import { useStackNavigation } from '../../navigation/routes';

/** Asks before any navigation removes the screen, Android's back button included. */
export function useLeaveConfirmation(isEnabled: boolean, onPrompt: () => void): void {
  const navigation = useStackNavigation();
  const { t } = useTranslation();
  const { showDialog } = useOverlay();

  usePreventRemove(isEnabled, ({ data }) => {
    onPrompt();
    void showDialog({
      title: t('games.leave.title'),
      body: t('games.leave.body'),
      confirmLabel: t('games.leave.confirm'),
      cancelLabel: t('games.leave.cancel'),
      isDestructive: true,
    }).then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });
}
