import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { Pattern, PhonemePosition } from '@ttobak/korean';

import type { GameId } from '../../domain/events';
import type { PracticeSession } from '../../domain/practice';

export type TabRoutes = {
  Home: undefined;
  Learn: undefined;
  Games: undefined;
  Progress: undefined;
};

export type StackRoutes = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Practice: { session: PracticeSession };
  Unit: { unitId: string };
  Sound: { jamo: string; position: PhonemePosition };
  Listening: { minimalPairSetIds: string[] };
  Game: { game: GameId };
  Pattern: { pattern: Pattern };
  Levels: undefined;
  WeeklyPlan: undefined;
  Attempts: { date: string };
  Report: undefined;
  Settings: undefined;
  Paywall: undefined;
  Legal: { document: 'privacy' | 'terms' | 'licences' };
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

/** Open a screen with `navigate`: it stacks like `push`, but only once for a double tap. */
export function useStackNavigation(): NativeStackNavigationProp<StackRoutes> {
  return useNavigation();
}
