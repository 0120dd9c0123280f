import type { ReactNode } from 'react';

import { Button } from '../../../components/ui';
import { useTranslation } from '../../../hooks/useAppearance';
import type { Permission } from '../../../hooks/usePermission';

interface PermissionButtonProps {
  permission: Permission;
  requestLabel: string;
}

/** Shows the system prompt, or opens Settings once the permission has been denied. */
export function PermissionButton({ permission, requestLabel }: PermissionButtonProps): ReactNode {
  const { t } = useTranslation();
  return permission.status === 'denied' ? (
    <Button
      icon="settings-outline"
      label={t('common.settings')}
      onPress={() => void permission.openSettings()}
    />
  ) : (
    <Button label={requestLabel} onPress={() => void permission.requestPermission()} />
  );
}
