import 'tsx/cjs';

import type { ConfigContext, ExpoConfig } from 'expo/config';

import englishTexts from './locales/native/en.json';
import { readConfig } from './services/config';

const RELEASE_BUILD_PROFILES = ['preview', 'production'];

/** Extends `app.json`. */
export default function createAppConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  // Fails the build instead of shipping an app that would fail at launch.
  if (RELEASE_BUILD_PROFILES.includes(process.env.EAS_BUILD_PROFILE ?? '')) readConfig();

  // Info.plist holds the permission texts for languages without a translation.
  const infoPlist = { ...config.ios?.infoPlist, ...englishTexts.ios };
  return { ...config, ios: { ...config.ios, infoPlist } };
}
