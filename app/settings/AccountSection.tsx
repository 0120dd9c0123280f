import type { ReactNode } from 'react';

import { ListGroup } from '../../components/ListGroup';
import { useTranslation } from '../../hooks/useAppearance';
import { useSession } from '../../hooks/useStores';
import { SettingRow } from './SettingRow';
import { useAccountActions } from './useAccountActions';

const GUEST_ROWS = [
  { action: 'signOut', icon: 'log-out', isDestructive: false },
  { action: 'deleteData', icon: 'trash', isDestructive: true },
] as const;

const ACCOUNT_ROWS = [
  ...GUEST_ROWS,
  { action: 'deleteAccount', icon: 'person-remove', isDestructive: true },
] as const;

export function AccountSection(): ReactNode {
  const { t } = useTranslation();
  const rows = useSession(({ user }) => (user ? ACCOUNT_ROWS : GUEST_ROWS));
  const { activeAction, requestAction } = useAccountActions();

  return (
    <ListGroup title={t('settings.sections.account')}>
      {rows.map(({ action, icon, isDestructive }) => (
        <SettingRow
          key={action}
          icon={icon}
          title={t(`settings.${action}.action`)}
          isDestructive={isDestructive}
          isBusy={activeAction === action}
          isDisabled={activeAction !== null}
          onPress={() => void requestAction(action)}
        />
      ))}
    </ListGroup>
  );
}
