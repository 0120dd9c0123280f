import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { Camera } from 'expo-camera';
import { openSettings } from 'expo-linking';
import {
  getPermissionsAsync as getNotificationPermissionsAsync,
  requestPermissionsAsync as requestNotificationPermissionsAsync,
} from 'expo-notifications';

import { createReminderChannel } from './notifications';
import type { PermissionName, Permissions, PermissionStatus } from './types';

export function createPermissions(): Permissions {
  return { getStatus, request: requestPermission, openSettings };
}

async function getStatus(name: PermissionName): Promise<PermissionStatus> {
  switch (name) {
    case 'microphone':
      return (await getRecordingPermissionsAsync()).status;
    case 'camera':
      return (await Camera.getCameraPermissionsAsync()).status;
    case 'notifications': {
      // Android 13 and later report `denied` before the first prompt.
      const { status, canAskAgain, granted } = await getNotificationPermissionsAsync();
      return !granted && canAskAgain ? 'undetermined' : status;
    }
  }
}

async function requestPermission(name: PermissionName): Promise<PermissionStatus> {
  switch (name) {
    case 'microphone':
      return (await requestRecordingPermissionsAsync()).status;
    case 'camera':
      return (await Camera.requestCameraPermissionsAsync()).status;
    case 'notifications':
      // Android shows the prompt only once a channel exists.
      await createReminderChannel();
      return (await requestNotificationPermissionsAsync()).status;
  }
}
