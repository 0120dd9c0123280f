import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type OnboardingRoutes = {
  Language: undefined;
  Microphone: undefined;
};

export type StepProps = NativeStackScreenProps<OnboardingRoutes>;
