import { Fragment, type ReactNode } from 'react';

import { Meaning } from '../../../components/Meaning';
import {
  Card,
  Column,
  IconTile,
  KoreanText,
  ProgressRing,
  Row,
  Screen,
  ScreenHeader,
  SectionHeader,
  Text,
} from '../../../components/ui';
import { DIFFICULTIES, TONGUE_TWISTERS } from '../../../content/games';
import type { TongueTwister } from '../../../content/types';
import { getTwisterRuns } from '../../../domain/gameResults';
import { useTranslation } from '../../../hooks/useAppearance';
import { useProgress } from '../../../hooks/useStores';

const DIFFICULTY_COLORS = { easy: 'success', medium: 'warning', hard: 'error' } as const;

function TwisterRow({
  twister,
  onPress,
}: {
  twister: TongueTwister;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const bestRun = useProgress(({ progress }) => getTwisterRuns(progress, twister.id).at(0));
  const color = DIFFICULTY_COLORS[twister.difficulty];
  const record = bestRun ? t('games.best', { score: bestRun.fluency }) : t('games.notPlayed');
  return (
    <Card label={`${twister.text} ${record}`} onPress={onPress}>
      <Row gap="md">
        <Column flex={1} gap="xs">
          <KoreanText text={twister.text} variant="subtitle" size={17} />
          <Meaning translations={twister.translations} variant="caption" color="onSurfaceVariant" />
        </Column>
        {bestRun ? (
          <ProgressRing fraction={bestRun.fluency / 100} size={46} color={color}>
            <Text variant="label" weight={800} allowFontScaling={false}>
              {bestRun.fluency}
            </Text>
          </ProgressRing>
        ) : (
          <IconTile icon="play" size={46} color={color} />
        )}
      </Row>
    </Card>
  );
}

export function TwisterPicker({
  onSelect,
}: {
  onSelect: (twister: TongueTwister) => void;
}): ReactNode {
  const { t } = useTranslation();
  const progress = useProgress((state) => state.progress);
  return (
    <Screen
      header={
        <ScreenHeader title={t('games.twister.title')} subtitle={t('games.twister.choose')} />
      }
    >
      {DIFFICULTIES.map((difficulty) => {
        const twisters = TONGUE_TWISTERS.filter((twister) => twister.difficulty === difficulty);
        const passedTwisters = twisters.filter(({ id }) => getTwisterRuns(progress, id).length > 0);
        return (
          <Fragment key={difficulty}>
            <SectionHeader
              title={t(`games.twister.${difficulty}`)}
              detail={t('common.countOf', { done: passedTwisters.length, total: twisters.length })}
              color={DIFFICULTY_COLORS[difficulty]}
            />
            {twisters.map((twister) => (
              <TwisterRow key={twister.id} twister={twister} onPress={() => onSelect(twister)} />
            ))}
          </Fragment>
        );
      })}
    </Screen>
  );
}
