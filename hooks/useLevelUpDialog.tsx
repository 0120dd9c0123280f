import { LevelBadge } from '../components/illustrations/LevelBadge';
import { useOverlay } from '../components/overlay/useOverlay';
import { ScaleIn } from '../components/ui';
import { LEVELS } from '../domain/levels';
import { useTranslation } from './useAppearance';

/** Returns a function that celebrates reaching `level`. */
export function useLevelUpDialog(): (level: number) => void {
  const { t } = useTranslation();
  const { showDialog } = useOverlay();
  return (level) =>
    void showDialog({
      artwork: (
        <ScaleIn>
          <LevelBadge level={level} size={180} hasRays />
        </ScaleIn>
      ),
      title: t('levelUp.title', { level, name: t(`levelNames.${LEVELS[level - 1].name}`) }),
      body: t('levelUp.body'),
      confirmLabel: t('common.continue'),
    });
}
