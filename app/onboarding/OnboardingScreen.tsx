import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { LanguageStep } from './LanguageStep';
import { MicrophoneStep } from './MicrophoneStep';
import type { OnboardingRoutes } from './routes';

const Stack = createNativeStackNavigator<OnboardingRoutes>();

/** The steps are a stack, so Android's back button and the iOS back swipe move between them. */
export function OnboardingScreen(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Language" component={LanguageStep} />
      <Stack.Screen name="Microphone" component={MicrophoneStep} />
    </Stack.Navigator>
  );
}
