export interface Config {
  firebase: { apiKey: string; projectId: string; appId: string };
  googleClientIds: { ios: string; android: string };
}

/** Throws an error that names every missing variable. */
export function readConfig(): Config {
  // Expo inlines a variable only where `process.env.NAME` is written out in full.
  const variables = requireVariables({
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
    EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
  });

  return {
    firebase: {
      apiKey: variables.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: variables.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: variables.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
    googleClientIds: {
      ios: variables.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
      android: variables.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
    },
  };
}

function requireVariables<Name extends string>(
  variables: Record<Name, string | undefined>,
): Record<Name, string> {
  const missingNames = Object.entries<string | undefined>(variables)
    .filter(([, value]) => !value?.trim())
    .map(([name]) => name);
  if (missingNames.length > 0) {
    throw new Error(`Missing environment variables: ${missingNames.join(', ')}. See .env.example.`);
  }
  return variables as Record<Name, string>;
}
