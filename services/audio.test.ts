import { EventEmitter } from 'node:events';

import { delay } from 'es-toolkit';
import { AudioModule, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { createAudioCache } from './audio/audioCache';
import { createAudioSession } from './audio/audioSession';
import { createMicrophone } from './audio/microphone';
import { createPlayer } from './audio/player';
import { createRecorder } from './audio/recorder';

jest.mock('expo-audio', () => ({
  AudioModule: { AudioRecorder: jest.fn() },
  RecordingPresets: {
    HIGH_QUALITY: {
      extension: '.m4a',
      sampleRate: 44_100,
      ios: { outputFormat: 'aac ' },
      android: { outputFormat: 'mpeg4', audioEncoder: 'aac' },
    },
  },
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  digestStringAsync: async (algorithm, text) =>
    jest.requireActual('node:crypto').hash(algorithm, text),
}));

const RECORDING_DIRECTORY_NAME = Platform.select({ ios: 'ExpoAudio', android: 'Audio' });

class FakeSharedObject extends EventEmitter {
  addListener(name, listener) {
    this.on(name, listener);
    return { remove: () => this.off(name, listener) };
  }
}

/** Like the native recorders, creates its file when prepared and reports a stop by an event. */
class FakeNativeRecorder extends FakeSharedObject {
  uri = '';
  isRecording = false;
  release = jest.fn();

  async prepareToRecordAsync() {
    const file = new File(Paths.cache, RECORDING_DIRECTORY_NAME, `${crypto.randomUUID()}.m4a`);
    file.create({ intermediates: true });
    this.uri = file.uri;
    await delay(0);
  }

  record() {
    this.isRecording = true;
  }

  getStatus() {
    return { metering: -160 };
  }

  async stop() {
    await new File(this.uri).write('speech');
    setTimeout(() => this.emit('recordingStatusUpdate', { isFinished: true, url: this.uri }));
  }
}

class FakeNativePlayer extends FakeSharedObject {
  playing = false;
  replace = jest.fn();
  play = jest.fn();
  pause = jest.fn();

  emitStatus(status) {
    this.playing = status.playing ?? false;
    this.emit('playbackStatusUpdate', status);
  }
}

function listFiles(directory = Paths.cache) {
  return directory
    .list()
    .flatMap((entry) => (entry instanceof Directory ? listFiles(entry) : entry));
}

beforeEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
  Paths.cache.list().forEach((entry) => entry.delete());
});

describe('audio session', () => {
  it.each(['playback', 'recording'])(
    'plays through the speaker in silent mode for %s',
    async (usage) => {
      await createAudioSession().configure(usage);

      expect(setAudioModeAsync.mock.lastCall[0]).toMatchObject({
        allowsRecording: usage === 'recording',
        playsInSilentMode: true,
        shouldRouteThroughEarpiece: false,
      });
    },
  );

  it('keeps the recording mode for later playback', async () => {
    const session = createAudioSession();

    await Promise.all(['playback', 'recording', 'playback', 'recording'].map(session.configure));

    expect(setAudioModeAsync.mock.calls.map(([mode]) => mode.allowsRecording)).toEqual([
      false,
      true,
    ]);
  });
});

describe('recorder', () => {
  let recorder;

  beforeEach(() => {
    AudioModule.AudioRecorder.mockImplementation(() => new FakeNativeRecorder());
    recorder = createRecorder(createMicrophone(createAudioSession()));
  });

  it('records metered mono AAC in m4a', async () => {
    await recorder.prepare();

    expect(AudioModule.AudioRecorder.mock.lastCall[0]).toMatchObject({
      extension: '.m4a',
      numberOfChannels: 1,
      isMeteringEnabled: true,
      outputFormat: Platform.select({ ios: 'aac ', android: 'mpeg4' }),
    });
  });

  it('returns the audio as Base64', async () => {
    await recorder.start();

    expect(await recorder.stop()).toBe(btoa('speech'));
  });

  it.each([
    ['start', 'stop'],
    ['start', 'discard'],
    ['prepare', 'discard'],
  ])('leaves no file when %s overlaps with %s', async (firstCall, secondCall) => {
    await Promise.all([recorder[firstCall](), recorder[secondCall]()]);

    expect(listFiles()).toEqual([]);
  });

  it('releases the microphone on discard', async () => {
    await Promise.all([recorder.start(), recorder.discard()]);

    expect(AudioModule.AudioRecorder.mock.results[0].value.release).toHaveBeenCalledTimes(1);
  });

  it('prepares once for overlapping calls', async () => {
    await Promise.all([recorder.prepare(), recorder.prepare(), recorder.start()]);

    expect(AudioModule.AudioRecorder).toHaveBeenCalledTimes(1);
  });

  it('records again after a prepare that overlaps with a stop', async () => {
    await Promise.all([recorder.start(), recorder.stop(), recorder.prepare(), recorder.start()]);

    expect(await recorder.stop()).toBe(btoa('speech'));
  });

  it('rejects a second stop', async () => {
    await Promise.all([recorder.start(), recorder.stop()]);

    await expect(recorder.stop()).rejects.toThrow('without an active recording');
  });

  it('rejects and deletes the file when the stop event reports a failure', async () => {
    jest.spyOn(FakeNativeRecorder.prototype, 'stop').mockImplementation(async function () {
      this.emit('recordingStatusUpdate', { isFinished: true, url: null, error: 'stop failed' });
    });
    await recorder.start();

    await expect(recorder.stop()).rejects.toThrow('stop failed');
    expect(listFiles()).toEqual([]);
  });

  it('rejects and deletes the file when capture does not start', async () => {
    jest.spyOn(FakeNativeRecorder.prototype, 'record').mockReturnValue();

    await expect(recorder.start()).rejects.toThrow('did not start');
    expect(listFiles()).toEqual([]);
  });

  it('records after a failed prepare', async () => {
    jest
      .spyOn(FakeNativeRecorder.prototype, 'prepareToRecordAsync')
      .mockRejectedValueOnce(new Error('busy'));
    await expect(recorder.prepare()).rejects.toThrow('busy');

    await recorder.start();

    expect(await recorder.stop()).toBe(btoa('speech'));
  });

  it.each([
    [undefined, 0],
    [-160, 0],
    [Platform.select({ ios: -35, android: -25 }), 0.5],
    [0, 1],
  ])('converts %s dBFS to level %s', async (metering, expectedLevel) => {
    jest.spyOn(FakeNativeRecorder.prototype, 'getStatus').mockReturnValue({ metering });
    await recorder.start();

    expect(recorder.getLevel()).toBe(expectedLevel);
  });

  it('deletes the files of an earlier process', async () => {
    await new FakeNativeRecorder().prepareToRecordAsync();
    expect(listFiles()).toHaveLength(1);

    await recorder.deleteAllFiles();

    expect(listFiles()).toEqual([]);
  });
});

describe('player', () => {
  let appState;
  let nativePlayer;
  let player;

  beforeEach(() => {
    appState = createStore(() => ({ isActive: true }));
    nativePlayer = new FakeNativePlayer();
    createAudioPlayer.mockReturnValue(nativePlayer);
    player = createPlayer(createAudioSession(), appState);
  });

  async function startPlayback(uri = 'file:///normal.mp3') {
    const playback = player.play(uri);
    await delay(0);
    return { playback };
  }

  it('stays pending while the audio loads and plays', async () => {
    const { playback } = await startPlayback();

    nativePlayer.emitStatus({ playing: false });
    nativePlayer.emitStatus({ playing: true });

    expect(await Promise.race([playback, delay(0).then(() => 'pending')])).toBe('pending');
  });

  it('resolves when the audio ends', async () => {
    const { playback } = await startPlayback();

    nativePlayer.emitStatus({ didJustFinish: true });

    await expect(playback).resolves.toBeUndefined();
  });

  it('resolves when the system interrupts playback', async () => {
    const { playback } = await startPlayback();

    nativePlayer.emitStatus({ playing: true });
    nativePlayer.emitStatus({ playing: false });

    await expect(playback).resolves.toBeUndefined();
  });

  it('rejects when the audio cannot be played', async () => {
    const { playback } = await startPlayback();

    nativePlayer.emitStatus({ error: 'unsupported format' });

    await expect(playback).rejects.toThrow('unsupported format');
  });

  it('replaces the current playback', async () => {
    const { playback } = await startPlayback();

    await startPlayback('file:///slow.mp3');

    await expect(playback).resolves.toBeUndefined();
    expect(nativePlayer.replace).toHaveBeenLastCalledWith({ uri: 'file:///slow.mp3' });
  });

  it('does not play when stopped before the session is configured', async () => {
    const playback = player.play('file:///normal.mp3');

    player.stop();
    await playback;

    expect(nativePlayer.play).not.toHaveBeenCalled();
  });

  it('stops when the app leaves the foreground', async () => {
    await startPlayback();

    appState.setState({ isActive: false });

    expect(nativePlayer.pause).toHaveBeenCalledTimes(1);
  });
});

describe('audio cache', () => {
  const audio = {
    normalAudioBase64: btoa('normal audio'),
    slowAudioBase64: btoa('slow audio'),
    mimeType: 'audio/mpeg',
  };

  it('returns both speeds after a restart', async () => {
    await createAudioCache().set('안녕', 'female', audio);

    const uris = await createAudioCache().get('안녕', 'female');

    expect(await new File(uris.normal).text()).toBe('normal audio');
    expect(await new File(uris.slow).text()).toBe('slow audio');
  });

  it('keeps the voices separate', async () => {
    const cache = createAudioCache();
    await cache.set('안녕', 'female', audio);

    expect(await cache.get('안녕', 'male')).toBeNull();
  });

  it('finds decomposed text', async () => {
    const cache = createAudioCache();
    const uris = await cache.set('안녕', 'female', audio);

    expect(await cache.get('안녕'.normalize('NFD'), 'female')).toEqual(uris);
  });

  it('keeps typed text out of the path', async () => {
    const { normal } = await createAudioCache().set('../안녕?#', 'female', audio);

    expect(normal).toMatch(/\/modelAudio\/[0-9a-f]{64}\/normal\.mp3$/);
  });

  it('misses when the system has deleted one of the files', async () => {
    const cache = createAudioCache();
    const { slow } = await cache.set('안녕', 'female', audio);

    new File(slow).delete();

    expect(await cache.get('안녕', 'female')).toBeNull();
  });

  it('evicts the least recently used entry', async () => {
    const cache = createAudioCache(2);
    await cache.set('하나', 'female', audio);
    await cache.set('둘', 'female', audio);
    await cache.get('하나', 'female');

    await cache.set('셋', 'female', audio);

    expect(await cache.get('하나', 'female')).not.toBeNull();
    expect(await cache.get('둘', 'female')).toBeNull();
  });

  it('leaves no file when cleared during a write', async () => {
    const cache = createAudioCache();

    await Promise.all([cache.set('안녕', 'female', audio), cache.clear()]);

    expect(listFiles()).toEqual([]);
  });
});
