import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions, Platform, StyleSheet } from 'react-native';

import { getUnit } from '../../content/units';
import * as feedback from '../../domain/feedback';
import * as scoreHistory from '../../domain/scoreHistory';
import {
  advanceTime,
  pressControl,
  recordSpeech,
  renderApp,
  setAppActive,
  setOnline,
  startRecording,
  submitSearch,
} from '../support/renderApp';

const DEFAULT_WINDOW = Dimensions.get('window');

afterEach(() => act(() => Dimensions.set({ window: DEFAULT_WINDOW })));

async function openResult() {
  const services = await renderApp();
  await submitSearch('밥');
  await recordSpeech();
  return services;
}

/** Both taps land before the screen changes, as they do while the JavaScript thread is busy. */
async function pressTwice(name: string | RegExp) {
  const button = screen.getByRole('button', { name });
  await fireEvent.press(button);
  await fireEvent.press(button);
  await advanceTime(0);
}

describe('a double tap', () => {
  test('opens one screen', async () => {
    await renderApp();
    await pressControl(/Basic pronunciation/);
    await pressTwice('Start');
    await pressControl('Close');
    expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
  });

  test.each([
    ['sheet', /App language/, 'Close'],
    ['dialog', /Delete my data/, 'Cancel'],
  ])('opens one %s', async (_kind, row, closeLabel) => {
    await renderApp();
    await pressControl('Settings');
    await pressTwice(row);
    await pressControl(closeLabel);
    expect(screen.queryByLabelText('Dismiss')).not.toBeOnTheScreen();
  });
});

describe('a sheet', () => {
  async function dragSheet(distance: number) {
    await openResult();
    await pressControl('밥, score 90');
    const handle = screen.getByTestId('sheet-handle');
    await fireEvent(handle, 'responderGrant', { nativeEvent: { pageY: 300 } });
    await fireEvent(handle, 'responderRelease', { nativeEvent: { pageY: 300 + distance } });
  }

  test('closes when its handle is dragged down', async () => {
    await dragSheet(120);
    expect(screen.queryByLabelText('Dismiss')).not.toBeOnTheScreen();
  });

  test('stays open after a short drag', async () => {
    await dragSheet(20);
    expect(screen.getByLabelText('Dismiss')).toBeOnTheScreen();
  });

  test("closes with Android's back button, which leaves the screen open", async () => {
    await openResult();
    await pressControl('밥, score 90');
    const [modal] = screen.container.queryAll(({ type }) => type === 'Modal');
    await fireEvent(modal, 'requestClose');
    expect(screen.queryByLabelText('Dismiss')).not.toBeOnTheScreen();
    expect(screen.getByLabelText('Total: 92')).toBeOnTheScreen();
  });

  test('closes when its account is deleted', async () => {
    const services = await renderApp({ isSignedIn: true });
    const deletion = Promise.withResolvers();
    services.api.deleteAccount = () => deletion.promise;
    await pressControl('Settings');
    await pressControl(/Delete account/);
    await pressControl('Delete permanently');
    await pressControl(/App language/);

    deletion.resolve();
    await advanceTime(0);

    expect(screen.getByText('Continue as guest')).toBeOnTheScreen();
  });
});

describe('audio that is still loading', () => {
  /** Every `speak` call takes 5 s. */
  async function renderOnSlowNetwork() {
    const services = await renderApp();
    const audio = await services.api.speak();
    services.api.speak = () => new Promise((resolve) => setTimeout(resolve, 5000, audio));
    return services;
  }

  test.each([
    ['another screen opens', () => pressControl('Practise')],
    ['the app goes to the background', (services) => setAppActive(services, false)],
  ])('does not play after %s', async (_event, interruptLoad) => {
    const services = await renderOnSlowNetwork();
    await submitSearch('ㅞ');
    await pressControl('Normal');
    await interruptLoad(services);
    await advanceTime(5000);
    expect(services.player.playedUris).toEqual([]);
  });

  test('does not play over the next item', async () => {
    const { player } = await renderOnSlowNetwork();
    await pressControl(/^Today's challenge/);
    await recordSpeech();
    await pressControl('Normal');
    await pressControl('Next');
    await advanceTime(5000);
    expect(player.playedUris).toEqual([]);
  });

  test('is replaced by a word that is tapped later', async () => {
    const { player } = await renderOnSlowNetwork();
    await submitSearch('ㅞ');
    await pressControl('Normal');
    await pressControl('Listen to 궤');
    await advanceTime(5000);
    expect(player.playedUris).toEqual(['file:///female/궤/normal.mp3']);
  });
});

describe('recording', () => {
  test('is discarded when the connection drops', async () => {
    const services = await renderApp();
    const scoreAttempt = jest.spyOn(services.api, 'scoreAttempt');
    await submitSearch('밥');
    await startRecording();
    await advanceTime(600);

    await setOnline(services, false);
    await advanceTime(250);

    expect(services.recorder.files.size).toBe(0);
    expect(scoreAttempt).not.toHaveBeenCalled();
  });

  test('works again after a second Practice screen used the recorder', async () => {
    await openResult();
    await pressControl('밥, score 90');
    await pressControl('Practise ㅂ');
    await pressControl('Practise');
    await recordSpeech();
    await pressControl('Close');
    await pressControl('Back');

    await pressControl('Retry');
    await recordSpeech();

    expect(screen.getByLabelText('밥, score 90')).toBeOnTheScreen();
  });

  test('is enabled on a new prompt without waiting for a permission check', async () => {
    const { permissions } = await renderApp();
    permissions.getStatus = () => new Promise(() => undefined);
    await submitSearch('밥');
    expect(screen.getByLabelText('Record')).toBeEnabled();
  });

  test("a permission granted in Practice removes Home's banner", async () => {
    await renderApp({
      addHistory: async ({ services }) => {
        services.permissions.statuses.microphone = 'undetermined';
      },
    });
    await submitSearch('밥');
    await pressControl('Allow');
    await pressControl('Close');
    expect(screen.queryByText('The microphone is off')).not.toBeOnTheScreen();
  });
});

describe('a screen reader', () => {
  test('starts and stops a recording with two activations', async () => {
    const eventName = Platform.select({ ios: 'accessibilityTap', android: 'accessibilityAction' });
    await renderApp();
    await submitSearch('밥');

    await fireEvent(screen.getByLabelText('Record'), eventName);
    await advanceTime(1000);
    await fireEvent(screen.getByLabelText('Stop recording'), eventName);
    await advanceTime(250);

    expect(screen.getByLabelText('Total: 92')).toBeOnTheScreen();
  });

  test('announces the total and then the XP', async () => {
    const announce = Platform.select({
      ios: AccessibilityInfo.announceForAccessibilityWithOptions,
      android: AccessibilityInfo.announceForAccessibility,
    });
    await openResult();
    expect(announce.mock.calls.slice(-2).map(([message]) => message)).toEqual([
      'Total: 92',
      '+9 XP',
    ]);
  });

  test("does not focus a lesson's text apart from its button", async () => {
    await renderApp();
    await pressControl(/Basic pronunciation/);
    expect(screen.getByLabelText(getUnit('course-1').items[0].text)).toHaveProp(
      'accessible',
      false,
    );
  });
});

test("Home's cards fit the window at the largest system font size", async () => {
  Dimensions.set({ window: { ...DEFAULT_WINDOW, width: 360, fontScale: 3.5 } });
  await renderApp({ preferences: { textSize: 'large' } });
  const card = screen.getByRole('button', { name: /Basic pronunciation/ });
  expect(StyleSheet.flatten(card.props.style).flexBasis).toBeLessThan(360 - 2 * 16);
});

test('a hidden tab does not render after an attempt', async () => {
  await renderApp();
  await pressControl('Progress', 'tab');
  await pressControl('Home', 'tab');
  const getScoreChart = jest.spyOn(scoreHistory, 'getScoreChart');

  await submitSearch('밥');
  await recordSpeech();

  expect(getScoreChart).not.toHaveBeenCalled();
});

test('Retry after a rendering error opens Home with the progress kept', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const getFeedback = jest.spyOn(feedback, 'getFeedback').mockImplementation(() => {
    throw new Error('Rendering failed');
  });
  await openResult();
  getFeedback.mockRestore();
  logError.mockRestore();

  await pressControl('Retry');

  expect(screen.getByText('9 / 100 XP')).toBeOnTheScreen();
});
