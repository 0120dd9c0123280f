import { screen } from '@testing-library/react-native';
import { CHALLENGE_SENTENCE_COUNT, LANGUAGES } from '@ttobak/api';

import { THEMES } from '../../constants/colors';
import { LEGAL_DOCUMENTS } from '../../legal/documents';
import { createFakeServices } from '../support/fakeServices';
import {
  pressControl,
  recordSpeech,
  renderApp,
  setAppActive,
  submitSearch,
} from '../support/renderApp';

async function openSettings(options = {}) {
  const services = await renderApp(options);
  await pressControl('Settings');
  return services;
}

describe('preferences', () => {
  test('the app language applies at once', async () => {
    await openSettings();
    await pressControl(/App language/);
    await pressControl(/한국어/, 'radio');
    expect(screen.getByRole('heading', { name: '설정' })).toBeOnTheScreen();
  });

  test('selecting a voice plays its preview', async () => {
    const services = await openSettings();
    await pressControl(/Voice/);
    await pressControl(/Male/, 'radio');
    expect(screen.getByRole('radio', { name: /Male/ })).toBeChecked();
    expect(services.player.playedUris).toEqual([expect.stringContaining('/male/')]);
  });

  test('a free theme applies at once', async () => {
    await openSettings();
    await pressControl(/Theme/);
    await pressControl('Dark', 'radio');
    await pressControl('Close');
    expect(screen.getByText('Settings')).toHaveStyle({ color: THEMES.dark.colors.onSurface });
  });

  test('the large text size enlarges text', async () => {
    await openSettings();
    await pressControl('Large', 'radio');
    expect(screen.getByText('Settings')).toHaveStyle({ fontSize: 23 });
  });

  test('switching romanization off hides it in Practice', async () => {
    await openSettings();
    await pressControl(/Romanization/, 'switch');
    await pressControl('Back');
    await submitSearch('사과');
    expect(screen.getByLabelText('사과')).toBeOnTheScreen();
    expect(screen.queryByText(/sagwa/)).not.toBeOnTheScreen();
  });

  test('switching haptics off stops the feedback', async () => {
    const services = await openSettings();
    await pressControl(/Haptics/, 'switch');
    const playHaptic = jest.spyOn(services.haptics, 'play');
    await pressControl('Back');
    expect(playHaptic).not.toHaveBeenCalled();
  });
});

test.each([
  [/Privacy policy/, 'Daily limits and logs'],
  [/Terms of use/, 'Fair use'],
  [/Licences and credits/, '표준국어대사전'],
])('%s opens its page', async (row, expectedText) => {
  await openSettings();
  await pressControl(row);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each(LANGUAGES)('the legal documents in %s have every English paragraph', (language) => {
  function countParagraphs({ privacy, terms }) {
    return [...privacy, ...terms].map(({ paragraphs }) => paragraphs.length);
  }
  expect(countParagraphs(LEGAL_DOCUMENTS[language])).toEqual(countParagraphs(LEGAL_DOCUMENTS.en));
});

describe('reminder', () => {
  const preferences = { reminderTime: { hour: 19, minute: 0 } };

  test('is scheduled only after opting in', async () => {
    const { notifications } = await openSettings();
    expect(notifications.reminders).toEqual([]);
    await pressControl(/Daily reminder/, 'switch');
    expect(notifications.reminders[0].date).toEqual(new Date(2027, 0, 4, 19));
  });

  test('moves to the chosen time', async () => {
    const { notifications } = await openSettings({ preferences });
    await pressControl(/Reminder time/);
    await pressControl('Later hour');
    await pressControl('Earlier minute');
    await pressControl(/Remind me at 8:55/);
    expect(notifications.reminders[0].date).toEqual(new Date(2027, 0, 4, 20, 55));
  });

  test('is cancelled when switched off', async () => {
    const { notifications } = await openSettings({ preferences });
    await pressControl(/Daily reminder/, 'switch');
    expect(notifications.reminders).toEqual([]);
  });

  test("skips today once today's challenge is done", async () => {
    const { notifications } = await renderApp({
      preferences,
      addHistory: ({ learner }) => learner.practiseChallenge(CHALLENGE_SENTENCE_COUNT - 1),
    });
    expect(notifications.reminders[0].date).toEqual(new Date(2027, 0, 4, 19));
    await pressControl(/Today's challenge/);
    await recordSpeech();
    expect(notifications.reminders[0].date).toEqual(new Date(2027, 0, 5, 19));
  });

  test('stays off and offers Settings when notifications are denied', async () => {
    const services = createFakeServices();
    services.permissions.statuses.notifications = 'denied';
    await openSettings({ services });
    await pressControl(/Daily reminder/, 'switch');
    await pressControl('Settings');
    expect(screen.getByRole('switch', { name: /Daily reminder/ })).not.toBeChecked();
    expect(services.permissions.openSettingsCount).toBe(1);
  });

  test('warns when the permission is revoked later', async () => {
    const services = await openSettings({ preferences });
    await setAppActive(services, false);
    services.permissions.statuses.notifications = 'denied';
    await setAppActive(services, true);
    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  });
});
