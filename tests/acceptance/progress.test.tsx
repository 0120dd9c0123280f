import { screen } from '@testing-library/react-native';

import { FALLBACK_SENTENCES } from '../../content/challengeSentences';
import { MINIMAL_PAIR_SETS } from '../../content/minimalPairs';
import { getSoundGuide } from '../../content/sounds';
import { addStreak, repeatAction, saveAttempt, saveTotal } from '../support/history';
import { listLabels, pressControl, recordSpeech, renderApp } from '../support/renderApp';
import { createScoreWithError } from '../support/scores';

// The clock starts at noon on Monday 4 January 2027.

async function openProgress(addHistory?) {
  const services = await renderApp({ addHistory });
  await pressControl('Progress', 'tab');
  return services;
}

describe('Progress', () => {
  test('a new learner sees the empty states', async () => {
    await openProgress();

    expect(screen.getByText('Your chart starts today')).toBeOnTheScreen();
    expect(listLabels(/no score yet$/)).toHaveLength(7);
    expect(screen.getByText('Your report arrives in 30 days')).toBeOnTheScreen();
  });

  test('the empty chart leads to Learn', async () => {
    await openProgress();

    await pressControl('Choose a lesson');

    expect(screen.getByRole('tab', { name: 'Learn' })).toBeSelected();
  });

  test('a missed day shows a streak of 0 and keeps the best streak', async () => {
    await openProgress(async (tools) => {
      await addStreak(tools, 2);
      await tools.advanceDays(1);
    });

    expect(screen.getByLabelText('Day streak: 0')).toBeOnTheScreen();
    expect(screen.getByText('Best streak: 2 days')).toBeOnTheScreen();
  });

  test('the chart has a bar only for each practised day', async () => {
    await openProgress(async (tools) => {
      await saveTotal(tools, 60);
      await tools.advanceDays(2);
      await saveTotal(tools, 80);
    });

    expect(listLabels(/^January/)).toEqual([
      'January 4, average score 60',
      'January 6, average score 80',
    ]);
  });

  test('the level tile opens all eight levels, each with its state', async () => {
    await openProgress((tools) => repeatAction(12, () => saveTotal(tools, 100)));

    await pressControl('Level: 2');

    expect(screen.getByText('180 XP to the next level')).toBeOnTheScreen();
    expect(listLabels(/Reached$/)).toEqual(['Seedling, Level 1 · 0 XP, Reached']);
    expect(listLabels(/Current$/)).toEqual(['Sprout, Level 2 · 100 XP, Current']);
    expect(listLabels(/Locked$/)).toHaveLength(6);
  });
});

describe('Attempts', () => {
  async function addAttempts(tools) {
    await saveTotal(tools, 60, '물 주세요');
    await saveTotal(tools, 80, '밥 주세요');
    await tools.advanceDays(1);
  }

  test("a bar opens that day's attempts, newest first", async () => {
    await openProgress(addAttempts);

    await pressControl('January 4, average score 70');

    expect(listLabels(/^12:00\sPM/)).toEqual([
      expect.stringContaining('밥 주세요, score 80'),
      expect.stringContaining('물 주세요, score 60'),
    ]);
  });

  test('an attempt expands to its four scores and its syllables', async () => {
    await openProgress(addAttempts);
    await pressControl("See each day's attempts");

    await pressControl(/밥 주세요/);

    for (const label of ['Total: 80', 'Accuracy: 90', 'Fluency: 90', 'Completeness: 100']) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
    expect(screen.getByRole('button', { name: '밥, score 90' })).toBeOnTheScreen();
  });

  test('paging to a day without practice shows the empty state', async () => {
    await openProgress(addAttempts);
    await pressControl("See each day's attempts");

    await pressControl('Next day');

    expect(screen.getByText('No practice on this day')).toBeOnTheScreen();
  });

  test('paging stops at the start date and at today', async () => {
    await openProgress(addAttempts);

    await pressControl("See each day's attempts");
    expect(screen.getByLabelText('Previous day')).toBeDisabled();

    await pressControl('Next day');
    expect(screen.getByLabelText('Next day')).toBeDisabled();
  });

  test('a pending read shows the loading state', async () => {
    const { storage } = await openProgress(addAttempts);
    jest.spyOn(storage, 'getItem').mockReturnValueOnce(new Promise(() => undefined));

    await pressControl("See each day's attempts");

    expect(screen.getByLabelText('Loading attempts')).toBeOnTheScreen();
  });

  test('a failed read can be retried', async () => {
    const { storage } = await openProgress(addAttempts);
    jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('Read failed'));

    await pressControl("See each day's attempts");
    expect(screen.getByText("We couldn't load this day")).toBeOnTheScreen();

    await pressControl('Retry');
    expect(screen.getByText('2 attempts')).toBeOnTheScreen();
  });
});

describe('Pattern', () => {
  async function openTensePattern() {
    const error = { jamo: 'ㄸ', errorType: 'substitution', recognizedJamo: 'ㄷ' };
    const score = createScoreWithError('딸기', error);
    await openProgress((tools) => repeatAction(3, () => saveAttempt(tools, '딸기', score)));
    await pressControl('Tense consonants, average score 24');
  }

  test('a confusion shows with its count', async () => {
    await openTensePattern();

    expect(screen.getByText('ㄸ sounded like ㄷ')).toBeOnTheScreen();
    expect(screen.getByText('Initial · 3 times')).toBeOnTheScreen();
  });

  test('a weak sound opens its lesson', async () => {
    await openTensePattern();

    await pressControl('Initial ㄸ, average score 24');

    expect(screen.getByText(getSoundGuide('ㄸ', 'initial').advice.en.tip)).toBeOnTheScreen();
  });

  test('Practise opens a sentence of the pattern that was not just attempted', async () => {
    const findSentence = () =>
      FALLBACK_SENTENCES.tense.find(({ text }) => screen.queryByLabelText(text));
    await openTensePattern();
    await pressControl('Practise');
    const attemptedSentence = findSentence();
    await recordSpeech();
    await pressControl('Close');

    await pressControl('Practise');

    expect(findSentence().id).not.toBe(attemptedSentence.id);
  });

  test("the listening drill offers one of the pattern's minimal pairs", async () => {
    await openTensePattern();

    await pressControl('Listening drill');

    const visibleSets = MINIMAL_PAIR_SETS.filter(({ words }) =>
      words.every(({ text }) => screen.queryByLabelText(text)),
    );
    expect(visibleSets.map(({ pattern }) => pattern)).toContain('tense');
  });

  test('a graduated pattern shows its graduation date', async () => {
    await openProgress((tools) => repeatAction(20, () => saveAttempt(tools, '딸기')));

    await pressControl('Tense consonants, average score 90, graduated');

    expect(screen.getByText('You reached the goal on January 4, 2027.')).toBeOnTheScreen();
  });
});

describe('Report', () => {
  /** Saves one attempt on the start date, one on `secondAttemptDay`, and opens Day 30's report. */
  async function openReport(secondAttemptDay = 29) {
    const services = await openProgress(async (tools) => {
      await saveTotal(tools, 60);
      await tools.advanceDays(secondAttemptDay);
      await saveTotal(tools, 78);
      await tools.advanceDays(30 - secondAttemptDay);
    });
    await pressControl(/Your Day 30 report is ready/);
    return services;
  }

  test('the report shows the checks, the score change and the graduated sounds', async () => {
    await openReport();

    for (const text of ['2 checks', 'Score change: +18', '0 sounds graduated']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('without practice in the last week, the report says why it has no score change', async () => {
    await openReport(15);

    expect(screen.getByText(/needs a score in both the first and the last/)).toBeOnTheScreen();
  });

  test('sharing captures a view that Android does not flatten', async () => {
    const { sharing } = await openReport();
    const shareViewAsImage = jest.spyOn(sharing, 'shareViewAsImage');

    await pressControl('Share as an image');

    const [viewRef] = shareViewAsImage.mock.lastCall;
    expect(viewRef.current.props.collapsable).toBe(false);
  });

  test('a sharing failure shows a toast', async () => {
    const { sharing } = await openReport();
    jest.spyOn(sharing, 'shareViewAsImage').mockRejectedValue(new Error('Capture failed'));

    await pressControl('Share as an image');

    expect(screen.getByText("We couldn't share the image. Please try again.")).toBeOnTheScreen();
  });
});
