import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { getSoundGuide } from '../../content/sounds';
import { getUnit } from '../../content/units';
import { createAttemptScore } from '../support/fakeServices';
import {
  advanceTime,
  pressControl,
  recordSpeech,
  renderApp,
  setOnline,
  submitSearch,
} from '../support/renderApp';

const DAY_1_ITEMS = getUnit('course-1').items;

async function openLearn(profileOptions = {}) {
  const services = await renderApp(profileOptions);
  await pressControl('Learn', 'tab');
  return services;
}

test('check 8: with course Day 5 done, the three themes are open', async () => {
  await openLearn({
    addHistory: async ({ learner, advanceDays }) => {
      for (const day of range(1, 6)) {
        await advanceDays(1);
        await learner.practiseUnit(`course-${day}`);
      }
    },
  });

  expect(screen.getByLabelText('K-drama, Theme 1, 25 items')).toBeOnTheScreen();
  expect(screen.getByLabelText('Cafe and restaurant, Theme 2, 25 items')).toBeOnTheScreen();
  await pressControl('Business, Theme 3, 25 items');
  expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
});

test('check 9: on Day 7, part 2 of K-drama and travel is open, and business and exam are locked', async () => {
  await openLearn({ addHistory: ({ advanceDays }) => advanceDays(7) });

  for (const label of [
    'K-drama, Part 2, 15 items',
    'Travel, Part 2, 15 items',
    'Business, Part 1, Opens in 7 days',
    'Business, Part 2, Opens in 7 days',
    'Korean exam, Part 1, Opens in 7 days',
    'Korean exam, Part 2, Opens in 7 days',
  ]) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

describe('locks', () => {
  test('Day 2 opens at midnight while the app is open', async () => {
    const services = await openLearn({
      addHistory: async ({ services: { clock }, learner }) => {
        await learner.practiseUnit('course-1');
        clock.setNow(new Date(2027, 0, 4, 23, 59, 59));
      },
    });
    expect(screen.getByText('Day 2 · Opens tomorrow')).toBeOnTheScreen();

    services.clock.setNow(new Date(2027, 0, 5, 0, 0, 1));
    await advanceTime(2000);

    expect(screen.getByText(/^Day 2 · \d+ items$/)).toBeOnTheScreen();
  });

  test.each([
    ['Shopping phrases, Day 3, Opens the day after Day 2', /Finish Day 2, and this lesson opens/],
    ['K-drama, Theme 1, Opens after Day 5', /Finish the five-day course/],
    ['Travel, Part 2, Opens in 7 days', /opens on Monday, January 11, 7 days after you started/],
  ])('"%s" explains what opens it', async (label, expectedExplanation) => {
    await openLearn();
    await pressControl(label);
    expect(screen.getByText(expectedExplanation)).toBeOnTheScreen();
  });

  test('a locked unit shows its items without opening Practice', async () => {
    const [{ text }] = getUnit('course-2').items;
    await openLearn();
    await pressControl(/^Everyday expressions/);
    expect(screen.getByLabelText(text)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: text })).not.toBeOnTheScreen();
  });

  test('a locked theme leads to the current course day', async () => {
    await openLearn();
    await pressControl(/^K-drama, Theme 1/);
    await pressControl('Go to Day 1');
    expect(screen.getByRole('heading', { name: 'Basic pronunciation' })).toBeOnTheScreen();
  });
});

describe('unit', () => {
  async function openDay1(doneCount: number) {
    const services = await renderApp({
      addHistory: ({ learner }) => learner.practiseUnit('course-1', doneCount),
    });
    await pressControl(/Basic pronunciation/);
    return services;
  }

  test('resumes at the first item without a score', async () => {
    await openDay1(4);
    await pressControl('Resume');
    expect(screen.getByText(`5 / ${DAY_1_ITEMS.length}`)).toBeOnTheScreen();
  });

  test('an item opens Practice at that item', async () => {
    await openDay1(0);
    await pressControl(new RegExp(DAY_1_ITEMS[2].text));
    expect(screen.getByText(`3 / ${DAY_1_ITEMS.length}`)).toBeOnTheScreen();
  });

  test('shows the best score on returning from Practice', async () => {
    await openDay1(0);
    await pressControl('Start');
    await recordSpeech();
    await pressControl('Close');
    expect(screen.getByRole('button', { name: new RegExp(DAY_1_ITEMS[0].text) })).toHaveTextContent(
      /Best92/,
    );
  });

  test('runs through every item, with the next audio prefetched, to its completion screen', async () => {
    const { api, audioCache } = await openDay1(0);
    // Low scores earn too little XP for a level-up dialog.
    api.scoreAttempt = async ({ text }) => createAttemptScore(text, 30, 30);
    await pressControl('Start');

    for (const nextItem of DAY_1_ITEMS.slice(1)) {
      expect(await audioCache.get(nextItem.text, 'female')).not.toBeNull();
      await recordSpeech();
      await pressControl('Next');
    }
    await recordSpeech();
    await pressControl('Next');

    expect(screen.getByText('Day 1 complete!')).toBeOnTheScreen();
  });

  test('a completed course day says when the next one opens', async () => {
    await openDay1(DAY_1_ITEMS.length);
    expect(screen.getByText('Day 2 opens tomorrow')).toBeOnTheScreen();
  });

  test('a completed course day leads to the next one once it is open', async () => {
    await openLearn({
      addHistory: async ({ learner, advanceDays }) => {
        await learner.practiseUnit('course-1');
        await advanceDays(1);
      },
    });
    await pressControl(/^Basic pronunciation/);
    await pressControl('View');
    expect(screen.getByRole('heading', { name: 'Everyday expressions' })).toBeOnTheScreen();
  });

  test("a stage leads to each sound's page", async () => {
    await openLearn();
    await pressControl(/^Tense, Stage 3/);
    await pressControl('How to say ㄲ');
    expect(screen.getByLabelText('Mouth position for ㄲ')).toBeOnTheScreen();
  });
});

describe('sound', () => {
  test('a search for a lone jamo opens its lesson, with the tip in the native language', async () => {
    await renderApp({ preferences: { nativeLang: 'vi' } });
    await submitSearch('ㄸ');
    expect(screen.getByText(getSoundGuide('ㄸ', 'initial').advice.vi.tip)).toBeOnTheScreen();
  });

  test('the sound chart lists all 46 sounds', async () => {
    await openLearn();
    expect(screen.getAllByLabelText(/^(Initial|Vowel|Final) .$/)).toHaveLength(46);
  });

  test('practising a sound counts towards its stage', async () => {
    await openLearn();
    await pressControl('Initial ㄸ');
    await pressControl('Practise');
    await recordSpeech();
    await pressControl('Close');
    await pressControl('Back');
    expect(screen.getByLabelText('Tense, Stage 3, 1 of 30')).toBeOnTheScreen();
  });

  test('a sound outside the stages practises its example and minimal-pair words', async () => {
    await openLearn();
    await pressControl('Vowel ㅞ');
    await pressControl('Practise');
    expect(screen.getByLabelText('스웨터')).toBeOnTheScreen();
    await recordSpeech();
    await pressControl('Next');
    expect(screen.getByLabelText('궤')).toBeOnTheScreen();
  });

  test('offline, a lesson opens and uncached audio says why it cannot play', async () => {
    await setOnline(await renderApp(), false);
    await submitSearch('ㄸ');
    await pressControl('Normal');
    expect(screen.getByText("This audio isn't saved yet. Connect to hear it.")).toBeOnTheScreen();
  });

  test('offline, cached audio plays', async () => {
    const services = await renderApp();
    await services.audioCache.set('딸', 'female');
    await setOnline(services, false);
    await submitSearch('ㄸ');
    await pressControl('Slow');
    expect(services.player.playedUris).toEqual(['file:///female/딸/slow.mp3']);
  });
});
