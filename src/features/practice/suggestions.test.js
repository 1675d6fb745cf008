import {
  createHistory,
  createSampleQuestion,
  createScheduledCard,
  TODAY,
} from '../../../tests/support/practiceFixtures';
import { addToCollection } from '../collections/collectionRules';
import { EMPTY_ORGANIZER } from '../organizer/organizerStore';
import { listSuggestedMoves } from './suggestions';

test.each([
  { mark: 'new', stability: 1, verdicts: ['incorrect', 'incorrect'], expected: ['hard'] },
  { mark: 'hard', stability: 1, verdicts: ['incorrect', 'incorrect'], expected: [] },
  { mark: 'new', stability: 1, verdicts: ['incorrect', 'correct'], expected: [] },
  { mark: 'new', stability: 30, verdicts: ['correct'], expected: ['easy'] },
  { mark: 'new', stability: 30, verdicts: ['almost'], expected: [] },
  { mark: 'new', stability: 3, verdicts: ['correct'], expected: [] },
])(
  'a verb in $mark with stability $stability and $verdicts suggests $expected',
  ({ mark, stability, verdicts, expected }) => {
    const question = createSampleQuestion('hablar present yo');
    const card = createScheduledCard(TODAY, { stability });

    const moves = listSuggestedMoves(
      verdicts.map((verdict) => ({ question, grade: { verdict } })),
      createHistory({ hablar: { present: card, preterite: card, future: card } }),
      addToCollection(EMPTY_ORGANIZER, mark, ['hablar']),
    );

    expect(moves.map((move) => move.mark)).toEqual(expected);
  },
);
