import { type ReactNode, useMemo, useState } from 'react';

import { MINIMAL_PAIR_SETS } from '../../content/minimalPairs';
import { createListeningRounds } from '../../domain/listeningDrill';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../navigation/routes';
import { Drill } from './Drill';

export function ListeningScreen({ navigation, route }: ScreenProps<'Listening'>): ReactNode {
  const { minimalPairSetIds } = route.params;
  const { clock } = useServices();
  const [seed, setSeed] = useState(() => clock.getNow().getTime());
  const rounds = useMemo(() => {
    const sets = MINIMAL_PAIR_SETS.filter(({ id }) => minimalPairSetIds.includes(id));
    return createListeningRounds(sets, seed);
  }, [minimalPairSetIds, seed]);

  return (
    <Drill
      key={seed}
      rounds={rounds}
      onRestart={() => setSeed(seed + 1)}
      onClose={() => navigation.goBack()}
    />
  );
}
