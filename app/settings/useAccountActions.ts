import { useState } from 'react';

import { useOverlay } from '../../components/overlay/useOverlay';
import { useTranslation } from '../../hooks/useAppearance';
import { useEntitlement, useSession } from '../../hooks/useStores';
import type { TranslationKey } from '../../locales/translator';
import { ApiError } from '../../services/ApiError';

type AccountAction = 'signOut' | 'deleteData' | 'deleteAccount';

interface AccountActions {
  activeAction: AccountAction | null;
  /** Asks for confirmation, runs `action` and reports its outcome in a toast. */
  requestAction: (action: AccountAction) => Promise<void>;
}

function getFailureKey(action: AccountAction, error: unknown): TranslationKey {
  // Any other error of `deleteAccount` occurs on the device, after the server has succeeded.
  const isAccountDeleted = action === 'deleteAccount' && !(error instanceof ApiError);
  return isAccountDeleted ? 'settings.deleteData.failed' : `settings.${action}.failed`;
}

export function useAccountActions(): AccountActions {
  const { t } = useTranslation();
  const { showDialog, showToast } = useOverlay();
  const session = useSession((state) => state);
  const isPlus = useEntitlement((state) => state.isPlus);
  const [activeAction, setActiveAction] = useState<AccountAction | null>(null);

  function getDialogBodyKey(action: AccountAction): TranslationKey {
    if (action === 'signOut' && !session.user) return 'settings.signOut.guestBody';
    if (action === 'deleteAccount' && isPlus) return 'settings.deleteAccount.plusBody';
    return `settings.${action}.body`;
  }

  async function requestAction(action: AccountAction): Promise<void> {
    const isDestructive = action !== 'signOut';
    const isConfirmed = await showDialog({
      title: t(`settings.${action}.title`),
      body: t(getDialogBodyKey(action)),
      confirmLabel: t(`settings.${action}.confirm`),
      cancelLabel: t('common.cancel'),
      isDestructive,
    });
    if (!isConfirmed) return;

    setActiveAction(action);
    try {
      await session[action]();
      if (isDestructive) showToast({ message: t(`settings.${action}.done`), tone: 'success' });
    } catch (error) {
      showToast({ message: t(getFailureKey(action, error)), tone: 'error' });
    }
    setActiveAction(null);
  }

  return { activeAction, requestAction };
}
