import { delay } from 'es-toolkit';
import { AudioModule } from 'expo-audio';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import {
  deleteCacheFiles,
  FakeSharedObject,
  listCacheFiles,
} from '../../tests/support/nativeAudio';
import { createAudioSession } from './audioSession';
import { createMicrophone } from './microphone';
import { createRecorder } from './recorder';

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
  setAudioModeAsync: jest.fn(),
}));

const RECORDING_DIRECTORY_NAME = Platform.select({ ios: 'ExpoAudio', android: 'Audio' });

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

let recorder;

beforeEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
  deleteCacheFiles();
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

  expect(listCacheFiles()).toEqual([]);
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
  expect(listCacheFiles()).toEqual([]);
});

it('rejects and deletes the file when capture does not start', async () => {
  jest.spyOn(FakeNativeRecorder.prototype, 'record').mockReturnValue();

  await expect(recorder.start()).rejects.toThrow('did not start');
  expect(listCacheFiles()).toEqual([]);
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
  expect(listCacheFiles()).toHaveLength(1);

  await recorder.deleteAllFiles();

  expect(listCacheFiles()).toEqual([]);
});
