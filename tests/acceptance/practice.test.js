import { screen } from '@testing-library/react-native';

import bundledContent from '../../dev/fakeContentData.json';
import { updateCollectionSettings } from '../../src/features/collections/collectionRules';
import { getPronoun } from '../../src/features/conjugation/persons';
import { createFakeDevice } from '../support/fakeDevice';
import { listPlayedUris } from '../support/playback';
import { createScheduledCard, TODAY } from '../support/practiceFixtures';
import {
  advanceTime,
  launchApp,
  launchSeededApp,
  pressControl,
  restartApp,
  typeText,
} from '../support/renderApp';
import { getSampleForm, getSampleVerb, getStoredUri } from '../support/sampleContent';
import { seedDevice, startStores } from '../support/startStores';

jest.useFakeTimers();

const DAY_MS = 86_400_000;

// `Math.random` values that select a question kind; see `pickKind`.
const RANDOM_FOR_TYPING = 0;
const RANDOM_FOR_LAST_KIND = 0.99;

function getAskedForm() {
  const tenseName = screen.getByTestId('tense-cue').props.children;
  const pronoun = screen.getByTestId('subject-cue').props.children;
  const tense = bundledContent.tenses.find(({ name }) => name.en === tenseName);
  return getSampleVerb('hablar').forms.find(
    (form) => form.tenseId === tense.id && getPronoun(form.person, tense.id) === pronoun,
  );
}

async function answerChoice({ isCorrect = true } = {}) {
  const { text } = getAskedForm();
  const options = screen.getAllByTestId('option').map((option) => option.props.accessibilityLabel);
  await pressControl(options.find((option) => (option === text) === isCorrect));
}

async function answerChoices(verdicts) {
  for (const isCorrect of verdicts) {
    await answerChoice({ isCorrect });
    await pressControl('Continue');
  }
}

async function startFirstRound() {
  const device = await launchSeededApp({ verbIds: ['hablar'] });
  await pressControl('Practise');
  return device;
}

/** Starts a round whose only question is a review of `form`. */
async function startReview({ verbId, tenseId, person }, randomValue) {
  const settings = { homePresetId: 'custom', customTenseIds: [tenseId], customPersons: [person] };
  const device = await seedDevice(createFakeDevice(), { verbIds: [verbId], settings });
  const stores = await startStores(device);
  const cards = { [tenseId]: createScheduledCard(TODAY) };
  await stores.records.writeRecords({
    [`practice/verb/${verbId}`]: { verbId, cards, defectiveTenses: {} },
  });
  stores.stop();
  await launchApp(device);
  jest.spyOn(Math, 'random').mockReturnValue(randomValue);
  await pressControl('Practise');
  return device;
}

beforeEach(() => jest.setSystemTime(new Date(`${TODAY}T12:00`)));
afterEach(() => jest.spyOn(Math, 'random').mockRestore());

describe('Practice', () => {
  test('keeps the schedule and the streak of a finished round after a restart', async () => {
    const device = await startFirstRound();
    await answerChoices([false, true, true, true, true, true]);
    expect(screen.getByText('Round finished')).toBeOnTheScreen();
    expect(screen.getByText('Right first time: 4 of 5.')).toBeOnTheScreen();

    await restartApp(device);
    expect(
      screen.getByRole('button', { name: 'All done for today, 1-day streak' }),
    ).toBeOnTheScreen();

    jest.setSystemTime(Date.now() + DAY_MS);
    await restartApp(device);
    expect(
      screen.getByRole('button', { name: '1 form to review, 1-day streak' }),
    ).toBeOnTheScreen();
  });

  test('speaks the correct form after a wrong choice, and names the chosen one', async () => {
    const device = await startFirstRound();
    const form = getAskedForm();

    await answerChoice({ isCorrect: false });

    expect(screen.getByText(/is another form/)).toBeOnTheScreen();
    expect(listPlayedUris(device.videoPlayer)).toEqual([
      getStoredUri(device, 'hablar', form.audioUrl),
    ]);
  });

  test('keeps the question open when the answer cannot be saved', async () => {
    const device = await startFirstRound();
    jest.spyOn(device.keyValueStore, 'setValues').mockRejectedValueOnce(new Error('ENOSPC'));

    await answerChoice();
    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(screen.queryByText('Correct')).toBeNull();

    await answerChoice();
    expect(screen.getByText('Correct')).toBeOnTheScreen();
  });

  test('resumes a stopped round at the next question', async () => {
    await startFirstRound();
    await answerChoice();

    await pressControl('Stop the round');
    expect(screen.getByText('Round stopped')).toBeOnTheScreen();

    await pressControl('Continue the round');
    expect(screen.getByText('2 of 5')).toBeOnTheScreen();
  });

  test('moves a missed verb to Hard only when the suggestion is accepted', async () => {
    await startFirstRound();
    await answerChoices([false, false]);
    await pressControl('Stop the round');

    await pressControl(/Move “hablar” to Hard/);

    expect(screen.getByText('“hablar” moved to Hard')).toBeOnTheScreen();
  });

  test('offers extra practice when nothing is due', async () => {
    await startFirstRound();
    await answerChoices(Array(5).fill(true));

    await pressControl('Another round');
    expect(screen.getByText(/Your next review is in 2 days/)).toBeOnTheScreen();

    await pressControl('Practise anyway');
    expect(screen.getByText('1 of 12')).toBeOnTheScreen();
  });

  test('starts from a conjugation table with a full round', async () => {
    await launchSeededApp({ verbIds: ['hablar'] });
    await pressControl('Start');

    await pressControl('Practise');

    expect(screen.getByText('1 of 12')).toBeOnTheScreen();
  });

  test('follows the preset of the collection that it starts from', async () => {
    const changes = { presetId: 'custom', customTenseIds: ['future'], customPersons: ['tu'] };
    const applyRule = (state) => updateCollectionSettings(state, 'new', changes);
    await launchSeededApp({ verbIds: ['hablar'], applyRule });
    await pressControl(/^New, /);

    await pressControl('Practise');

    expect(screen.getByText('1 of 1')).toBeOnTheScreen();
    expect(getAskedForm().text).toBe('hablarás');
  });

  test('explains that there are no verbs while the first download waits', async () => {
    await launchSeededApp({ verbIds: ['hablar'] }, { switches: { isOffline: true } });

    await pressControl('Practise');

    expect(screen.getByText('No verbs to practise')).toBeOnTheScreen();
  });

  test('shows reviews on Home when midnight passes', async () => {
    jest.setSystemTime(new Date(`${TODAY}T23:59`));
    await startFirstRound();
    await answerChoices([false]);
    await pressControl('Stop the round');
    await pressControl('Done');

    await advanceTime(60_000);

    expect(screen.getByText('1 form to review')).toBeOnTheScreen();
  });

  test('leads from Progress to a round of the weakest verbs', async () => {
    await startFirstRound();
    await answerChoices([false, true]);
    await pressControl('Stop the round');

    await pressControl('See your progress');
    expect(screen.getByLabelText('March 10: 2 answers')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'hablar, Right: 1 of 2' })).toBeOnTheScreen();

    await pressControl('Practise these verbs');
    expect(screen.getByText('1 of 12')).toBeOnTheScreen();
  });

  describe('a typing question', () => {
    beforeEach(async () => {
      await startReview(getSampleForm('hablar', 'preterite', 'el'), RANDOM_FOR_TYPING);
    });

    test('takes a letter from the accent keys', async () => {
      await typeText('Your answer', 'habl');
      await pressControl('ó');

      await pressControl('Check');

      expect(screen.getByText('Correct')).toBeOnTheScreen();
    });

    test('calls a missing accent almost, and says which form was typed', async () => {
      await typeText('Your answer', 'hablo');

      await pressControl('Check');

      expect(screen.getByText('Almost: check the accent')).toBeOnTheScreen();
      expect(screen.getByText(/“hablo” is another form: yo, Present/)).toBeOnTheScreen();
    });
  });

  test('a gap question neither shows nor speaks its answer', async () => {
    const [example] = getSampleVerb('tener').examples;
    const answerPattern = new RegExp(`${example.es.slice(...example.formRange)}(?!\\p{L})`, 'iu');

    const device = await startReview(example, RANDOM_FOR_LAST_KIND);

    expect(screen.getByTestId('gap-sentence')).toHaveTextContent(/_____/);
    expect(screen.queryByText(answerPattern)).toBeNull();
    expect(screen.queryByLabelText(answerPattern)).toBeNull();
    expect(listPlayedUris(device.videoPlayer)).toEqual([]);
  });

  describe('a listening question', () => {
    const form = getSampleForm('tener', 'future', 'vosotros');

    test('speaks the form without a subtitle or a label that spells it', async () => {
      const device = await startReview(form, RANDOM_FOR_LAST_KIND);

      expect(listPlayedUris(device.videoPlayer)).toEqual([
        getStoredUri(device, 'tener', form.audioUrl),
      ]);
      expect(screen.queryByTestId('subtitle')).toBeNull();
      expect(screen.queryByLabelText(/tendréis/)).toBeNull();
    });

    test('becomes a typing question for a learner who cannot listen', async () => {
      await startReview(form, RANDOM_FOR_LAST_KIND);

      await pressControl('I can’t listen now');

      expect(screen.getByText('Type the form')).toBeOnTheScreen();
    });
  });
});
