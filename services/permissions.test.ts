import * as Audio from 'expo-audio';
import { Camera } from 'expo-camera';
import * as Notifications from 'expo-notifications';

import { createPermissions } from './permissions';

jest.mock('expo-audio', () => ({
  getRecordingPermissionsAsync: jest.fn(),
  requestRecordingPermissionsAsync: jest.fn(),
}));
jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const DENIED = { status: 'denied', granted: false, canAskAgain: true };
const BLOCKED = { status: 'denied', granted: false, canAskAgain: false };

describe.each([
  ['microphone', Audio.getRecordingPermissionsAsync, Audio.requestRecordingPermissionsAsync],
  ['camera', Camera.getCameraPermissionsAsync, Camera.requestCameraPermissionsAsync],
  ['notifications', Notifications.getPermissionsAsync, Notifications.requestPermissionsAsync],
])('%s permission', (name, getNativePermission, requestNativePermission) => {
  let permissions;

  beforeEach(() => {
    permissions = createPermissions();
  });

  function answerPrompt(response) {
    requestNativePermission.mockResolvedValue(response);
    getNativePermission.mockResolvedValue(response);
    return permissions.request(name);
  }

  it('is granted through the system prompt', async () => {
    expect(await answerPrompt(GRANTED)).toBe('granted');
  });

  it('is denied when the system no longer prompts', async () => {
    getNativePermission.mockResolvedValue(BLOCKED);

    expect(await permissions.getStatus(name)).toBe('denied');
  });

  it('is undetermined at launch while the system can still prompt', async () => {
    getNativePermission.mockResolvedValue(DENIED);

    expect(await permissions.getStatus(name)).toBe('undetermined');
  });

  it('stays denied after a refused prompt', async () => {
    await answerPrompt(DENIED);

    expect(await permissions.getStatus(name)).toBe('denied');
  });

  it('is granted in Settings after a refused prompt', async () => {
    await answerPrompt(DENIED);

    getNativePermission.mockResolvedValue(GRANTED);

    expect(await permissions.getStatus(name)).toBe('granted');
  });
});
