import type { IconName } from '../../components/ui';
import type { GameId } from '../../domain/events';

interface GameDesign {
  accentColor: string;
  /** Dark enough for white text. */
  gradient: readonly [string, string];
  stepIcons: readonly [IconName, IconName, IconName];
}

export const GAME_DESIGNS: Record<GameId, GameDesign> = {
  ar: {
    accentColor: '#A678F5',
    gradient: ['#4B2A8F', '#170F30'],
    stepIcons: ['scan', 'mic', 'sparkles'],
  },
  shooter: {
    accentColor: '#6EA8FF',
    gradient: ['#24499A', '#0D1838'],
    stepIcons: ['locate', 'mic', 'heart'],
  },
  cards: {
    accentColor: '#3DBE83',
    gradient: ['#17603F', '#08261A'],
    stepIcons: ['ear', 'mic', 'albums'],
  },
  speed: {
    accentColor: '#E9B949',
    gradient: ['#14566A', '#08222E'],
    stepIcons: ['stopwatch', 'mic', 'train'],
  },
  twister: {
    accentColor: '#FF8F78',
    gradient: ['#6E1F35', '#22091A'],
    stepIcons: ['ear', 'mic', 'podium'],
  },
};

/** Scenes look the same in every theme. */
export const SCENE_COLORS = {
  white: '#FFFFFF',
  gold: '#FFDD85',
  paper: '#FFF8E8',
  ink: '#141A2E',
  mutedInk: '#55596B',
  missInk: '#A32E28',
  panel: '#0A0E1EB8',
  highlight: '#FFFFFF1F',
} as const;
