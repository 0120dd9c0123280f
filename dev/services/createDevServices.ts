import { Platform } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createServices } from '../../services/createServices';
import type { ApiClient, Services } from '../../services/types';
import { createFakeBilling, type FakeBilling } from '../fakeBilling';
import { createBrowserServices } from './browserServices';
import { connectToEmulators } from './emulators';
import { createOffsetClock, type OffsetClock } from './offsetClock';
import { createTestLogin, type TestLogin } from './testLogin';

/** `Services`, with the state that the dev shell reads and controls. */
export interface DevServices extends Services {
  billing: FakeBilling;
  clock: OffsetClock;
  testLogin: TestLogin;
  /** Counts the scores that came from the local assessor. */
  localScores: StoreApi<{ scoreCount: number }>;
}

export function createDevServices(): DevServices {
  const testLogin = createTestLogin();
  const services = createServices(connectToEmulators(), testLogin.requestGoogleIdToken);
  const localScores = createStore(() => ({ scoreCount: 0 }));
  const isAssessorLocal = process.env.EXPO_PUBLIC_SPEECH_ASSESSOR !== 'azure';

  return {
    ...services,
    ...(Platform.OS === 'web' && createBrowserServices(services.permissions)),
    api: isAssessorLocal ? countScores(services.api, localScores) : services.api,
    billing: createFakeBilling(services.ids.createUuid),
    clock: createOffsetClock(),
    testLogin,
    localScores,
  };
}

function countScores(api: ApiClient, store: DevServices['localScores']): ApiClient {
  return {
    ...api,
    scoreAttempt: async (request) => {
      const response = await api.scoreAttempt(request);
      if ('total' in response) store.setState(({ scoreCount }) => ({ scoreCount: scoreCount + 1 }));
      return response;
    },
  };
}
