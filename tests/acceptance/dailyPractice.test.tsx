import { screen } from '@testing-library/react-native';

import { createAttemptScore } from '../support/fakeServices';
import { addStreak, repeatAction, saveAttempt, saveTotal } from '../support/history';
import {
  listLabels,
  pressControl,
  recordSpeech,
  renderApp,
  submitSearch,
} from '../support/renderApp';

// The clock starts at noon on Monday 4 January 2027, and each recording totals 92.

function recordItems(itemCount: number) {
  return repeatAction(itemCount, async () => {
    await recordSpeech();
    await pressControl('Next');
  });
}

async function completeChallenge() {
  await pressControl(/^Today's challenge/);
  await recordItems(5);
  await pressControl('Done');
}

describe('Home', () => {
  test('check 6: a challenge takes a streak of 3 to 4, and a second one leaves it at 4', async () => {
    await renderApp({ addHistory: (tools) => addStreak(tools, 3) });
    expect(screen.getByLabelText(/streak 3$/)).toBeOnTheScreen();

    await completeChallenge();
    expect(screen.getByLabelText(/streak 4$/)).toBeOnTheScreen();

    await completeChallenge();
    expect(screen.getByLabelText(/streak 4$/)).toBeOnTheScreen();
  });

  test('check 7: after a missed day, a challenge resets a streak of 5 to 1', async () => {
    await renderApp({
      addHistory: async (tools) => {
        // Reaches level 3 beforehand, so that no level-up dialog covers the challenge.
        tools.learner.setImprovement(30);
        await addStreak(tools, 5);
        await tools.advanceDays(1);
      },
    });

    await completeChallenge();

    expect(screen.getByLabelText(/streak 1$/)).toBeOnTheScreen();
  });

  test('check 10: the 20th attempt reveals three patterns, weakest first', async () => {
    const scoresByJamo = { ㄲ: 30, ㅋ: 40, ㄹ: 50 };
    const score = createAttemptScore('까카라', ({ jamo }) => scoresByJamo[jamo] ?? 80);
    await renderApp({
      addHistory: (tools) => repeatAction(19, () => saveAttempt(tools, '까카라', score)),
    });
    expect(screen.getByText('Practise 1 more sentence to unlock diagnosis')).toBeOnTheScreen();

    await pressControl(/^Today's challenge/);
    await recordSpeech();
    await pressControl('Close');

    expect(listLabels(/average score/)).toEqual([
      expect.stringContaining('Tense consonants'),
      expect.stringContaining('Aspirated consonants'),
      expect.stringContaining('The R/L sound'),
    ]);
  });

  test('a challenge resumes at its next sentence after a restart', async () => {
    await renderApp({ addHistory: ({ learner }) => learner.practiseChallenge(2) });

    await pressControl("Today's challenge, 2 of 5");
    expect(screen.getByText('3 / 5')).toBeOnTheScreen();

    await recordItems(3);
    expect(screen.getByText('Challenge complete!')).toBeOnTheScreen();
  });

  test('Home shows, and an attempt is saved, while dailySentences hangs', async () => {
    const dailySentences = jest.fn(() => new Promise(() => undefined));
    await renderApp({
      fixture: 'day7',
      addHistory: async ({ services }) => {
        services.api.dailySentences = dailySentences;
        services.clock.setNow(new Date(2027, 0, 5, 12));
      },
    });
    expect(dailySentences).toHaveBeenCalledTimes(1);
    expect(screen.getByText('Picking your sentences…')).toBeOnTheScreen();

    await submitSearch('물 주세요');
    await recordSpeech();

    expect(screen.getByText('+9 XP')).toBeOnTheScreen();
  });

  test('the attempt that reaches 100 XP opens the level-up dialog', async () => {
    await renderApp({ addHistory: (tools) => repeatAction(11, () => saveTotal(tools, 90)) });

    await submitSearch('물 주세요');
    await recordSpeech();

    expect(screen.getByText('Level 2: Sprout!')).toBeOnTheScreen();
  });
});

describe('WeeklyPlan', () => {
  async function openPlan(addHistory) {
    await renderApp({ addHistory });
    await pressControl('Progress', 'tab');
    await pressControl(/This week's plan/);
  }

  test('finishing the first step unlocks only the second', async () => {
    await openPlan(({ learner }) => learner.practisePlanStep(4));
    expect(screen.queryByRole('button', { name: /^Track sentences/ })).not.toBeOnTheScreen();

    await pressControl('Continue step 1');
    await recordItems(1);
    await pressControl('Done');

    expect(screen.getByRole('button', { name: /^Track sentences, 0 of 5/ })).toBeOnTheScreen();
    expect(screen.getByText('Opens after step 2')).toBeOnTheScreen();
  });

  test.each([
    ['new', /^Typical weak sounds for your native language/],
    ['day7', /^Your three weakest patterns/],
  ])('with the %s fixture, the patterns are labelled %s', async (fixture, expectedLabel) => {
    await renderApp({ fixture });

    await pressControl(/This week/);

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  });

  test('the re-check shows the score before and after', async () => {
    await openPlan(async (tools) => {
      await saveTotal(tools, 30, '물 주세요');
      await repeatAction(2, () => tools.learner.practisePlanStep());
    });

    await pressControl(/^Re-check, 0 of 5/);
    await recordSpeech();
    await pressControl('Close');

    expect(screen.getByLabelText('물 주세요, before: 30, after: 92')).toBeOnTheScreen();
  });

  test('a finished plan says when the next one opens', async () => {
    await openPlan(({ learner }) => repeatAction(3, () => learner.practisePlanStep()));

    expect(screen.getByText('A new plan opens on Monday.')).toBeOnTheScreen();
  });
});
