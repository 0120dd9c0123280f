import type { ReactNode } from 'react';

import { Card, Chip, Row, Text } from '../../../components/ui';
import { useTranslation } from '../../../hooks/useAppearance';
import { Podium } from '../twister/Podium';

interface RankingCardProps {
  twisterId: string;
  /** Null for a run below the ranked ones. */
  rank: number | null;
}

export function RankingCard({ twisterId, rank }: RankingCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Row isWrapping justify="space-between">
        <Text role="heading" variant="subtitle">
          {t('games.twister.podium')}
        </Text>
        {rank !== null && <Chip color="reward" label={t('games.twister.rank', { rank })} />}
      </Row>
      <Podium twisterId={twisterId} highlightedRank={rank} />
    </Card>
  );
}
