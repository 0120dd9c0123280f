import type { ReactNode } from 'react';

import { Banner, type IconName } from '../../components/ui';
import type { ColorName } from '../../constants/colors';
import { useTranslation } from '../../hooks/useAppearance';
import type { CheckoutOutcome } from './useCheckout';

type NoticeName = CheckoutOutcome | 'guest' | 'offline' | 'unavailable';

const NOTICE_STYLES: Record<NoticeName, { icon: IconName; color: ColorName }> = {
  guest: { icon: 'person-circle', color: 'primary' },
  offline: { icon: 'cloud-offline', color: 'warning' },
  unavailable: { icon: 'storefront', color: 'warning' },
  purchased: { icon: 'checkmark-circle', color: 'success' },
  restored: { icon: 'checkmark-circle', color: 'success' },
  pending: { icon: 'time', color: 'warning' },
  cancelled: { icon: 'information-circle', color: 'primary' },
  nothingToRestore: { icon: 'information-circle', color: 'primary' },
  boundToAnotherAccount: { icon: 'people', color: 'error' },
  failed: { icon: 'alert-circle', color: 'error' },
};

export function PaywallNotice({ name }: { name: NoticeName }): ReactNode {
  const { t } = useTranslation();
  return (
    <Banner
      {...NOTICE_STYLES[name]}
      message={t(`paywall.notices.${name}.title`)}
      detail={t(`paywall.notices.${name}.hint`)}
    />
  );
}
