import type { PermissionResponse } from 'expo';
import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { Camera } from 'expo-camera';
import { openSettings } from 'expo-linking';
import {
  getPermissionsAsync as getNotificationPermissionsAsync,
  requestPermissionsAsync as requestNotificationPermissionsAsync,
} from 'expo-notifications';

import { createReminderChannel } from './notifications';
import type { PermissionName, Permissions } from './types';

export function createPermissions(): Permissions {
  const requestedNames = new Set<PermissionName>();

  return {
    // Android also reports `denied` after "Only this time" expires, and before the first prompt
    // for notifications. Each launch may therefore prompt once, while the system allows it.
    getStatus: async (name) => {
      const { status, granted, canAskAgain } = await getNativePermission(name);
      return !granted && canAskAgain && !requestedNames.has(name) ? 'undetermined' : status;
    },

    request: async (name) => {
      requestedNames.add(name);
      return (await requestNativePermission(name)).status;
    },

    openSettings,
  };
}

function getNativePermission(name: PermissionName): Promise<PermissionResponse> {
  switch (name) {
    case 'microphone':
      return getRecordingPermissionsAsync();
    case 'camera':
      return Camera.getCameraPermissionsAsync();
    case 'notifications':
      return getNotificationPermissionsAsync();
  }
}

async function requestNativePermission(name: PermissionName): Promise<PermissionResponse> {
  switch (name) {
    case 'microphone':
      return requestRecordingPermissionsAsync();
    case 'camera':
      return Camera.requestCameraPermissionsAsync();
    case 'notifications':
      // Android shows the prompt only once a channel exists.
      await createReminderChannel();
      return requestNotificationPermissionsAsync();
  }
}
