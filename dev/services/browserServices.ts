import { createRecorder } from '../../services/audio/recorder';
import type {
  AudioCache,
  AudioUris,
  PermissionName,
  Permissions,
  PermissionStatus,
  Services,
} from '../../services/types';
import { createBrowserMicrophone } from './browserMicrophone';

/** Replacements for the adapters that cannot run in a browser. */
export function createBrowserServices(permissions: Permissions): Partial<Services> {
  return {
    recorder: createRecorder(createBrowserMicrophone()),
    audioCache: createMemoryAudioCache(),
    permissions: createBrowserPermissions(permissions),
    notifications: {
      replaceReminders: (reminders) => {
        console.debug('Scheduled reminders', reminders);
        return Promise.resolve();
      },
    },
    sharing: { shareViewAsImage: () => showAlert('A phone opens its share sheet here.') },
  };
}

function createMemoryAudioCache(): AudioCache {
  const entries = new Map<string, AudioUris>();

  return {
    get: (text, voice) => Promise.resolve(entries.get(`${voice}:${text}`) ?? null),
    set: (text, voice, { mimeType, normalAudioBase64, slowAudioBase64 }) => {
      const uris = {
        normal: `data:${mimeType};base64,${normalAudioBase64}`,
        slow: `data:${mimeType};base64,${slowAudioBase64}`,
      };
      entries.set(`${voice}:${text}`, uris);
      return Promise.resolve(uris);
    },
    clear: () => Promise.resolve(entries.clear()),
  };
}

function createBrowserPermissions(permissions: Permissions): Permissions {
  // In a browser, expo-audio shows the prompt when it is only asked for the status.
  async function getStatus(name: PermissionName): Promise<PermissionStatus> {
    const { state } = await navigator.permissions.query({ name });
    if (state !== 'prompt') return state;
    // Reminders are only logged here, so they need no prompt.
    return name === 'notifications' ? 'granted' : 'undetermined';
  }

  return {
    getStatus,
    request: (name) => (name === 'notifications' ? getStatus(name) : permissions.request(name)),
    openSettings: () =>
      showAlert('A phone opens Settings here. In a browser, use the site settings, then reload.'),
  };
}

function showAlert(message: string): Promise<void> {
  window.alert(message);
  return Promise.resolve();
}
