import { useTranslation } from './useAppearance';
import { useEntitlement } from './useStores';

/** Returns the text that says when the paid period ends, or null without Plus. */
export function usePlusExpiryText(): string | null {
  const { t, formatDate } = useTranslation();
  const { entitlement, isPlus } = useEntitlement((state) => state);
  if (!isPlus || !entitlement) return null;

  const expiresAt = new Date(entitlement.expiresAtMs).toISOString();
  const date = formatDate(expiresAt, { year: 'numeric', month: 'long', day: 'numeric' });
  return t('paywall.active.expiry', { date });
}
