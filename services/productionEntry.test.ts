import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-audio', () => ({}));
jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: async () => ({ isConnected: true }),
}));
jest.mock('expo-notifications', () => ({}));
jest.mock('expo-splash-screen');
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('../app/App', () => ({ App: () => null }));
jest.mock('./config', () => ({
  readConfig: () => ({ firebase: { apiKey: 'key', projectId: 'demo-test', appId: 'app' } }),
}));

beforeAll(() => {
  jest.requireActual('../index');
});

it('keeps the splash screen visible until the app hides it', () => {
  expect(preventAutoHideAsync).toHaveBeenCalledTimes(1);
});

it('launches without a user on a fresh install', async () => {
  const [renderRoot] = registerRootComponent.mock.lastCall;
  const { services } = renderRoot().props;

  expect(await services.auth.getCurrentUser()).toBeNull();
});
