import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { useProgress } from '../../hooks/useStores';
import { AttemptsScreen } from '../attempts/AttemptsScreen';
import { GameScreen } from '../game/GameScreen';
import { LegalScreen } from '../legal/LegalScreen';
import { LevelsScreen } from '../levels/LevelsScreen';
import { ListeningScreen } from '../listening/ListeningScreen';
import { OnboardingScreen } from '../onboarding/OnboardingScreen';
import { PatternScreen } from '../pattern/PatternScreen';
import { PaywallScreen } from '../paywall/PaywallScreen';
import { PracticeScreen } from '../practice/PracticeScreen';
import { ProfileEffects } from '../ProfileEffects';
import { ReportScreen } from '../report/ReportScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import { SoundScreen } from '../sound/SoundScreen';
import { UnitScreen } from '../unit/UnitScreen';
import { WeeklyPlanScreen } from '../weeklyPlan/WeeklyPlanScreen';
import type { StackRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

/** With Metro's inline requires, `getComponent` evaluates a screen's modules when it first opens. */
export function ProfileNavigator(): ReactNode {
  const isOnboarded = useProgress(({ progress }) => progress.startDate !== null);
  return (
    <>
      <ProfileEffects />
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {isOnboarded ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen
              name="Practice"
              getComponent={() => PracticeScreen}
              options={{ gestureEnabled: false }}
            />
            <Stack.Screen name="Unit" getComponent={() => UnitScreen} />
            <Stack.Screen name="Sound" getComponent={() => SoundScreen} />
            <Stack.Screen name="Listening" getComponent={() => ListeningScreen} />
            <Stack.Screen
              name="Game"
              getComponent={() => GameScreen}
              options={{ animation: 'fade', gestureEnabled: false }}
            />
            <Stack.Screen name="Pattern" getComponent={() => PatternScreen} />
            <Stack.Screen name="Levels" getComponent={() => LevelsScreen} />
            <Stack.Screen name="WeeklyPlan" getComponent={() => WeeklyPlanScreen} />
            <Stack.Screen name="Attempts" getComponent={() => AttemptsScreen} />
            <Stack.Screen name="Report" getComponent={() => ReportScreen} />
            <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
            <Stack.Screen name="Paywall" getComponent={() => PaywallScreen} />
            <Stack.Screen name="Legal" getComponent={() => LegalScreen} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </>
  );
}
