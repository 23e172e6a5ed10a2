import { createSeededRandom } from '../../cube/random';
import { getAlgorithm } from '../algorithms';
import { createIdentifyQuestion, pickIdentifyCases } from '../identifyCases';

const CASE_SETS = Array.from({ length: 100 }, (_, seed) =>
  pickIdentifyCases(createSeededRandom(seed)),
);

const getChoices = ({ algorithmId, distractorIds }) =>
  [algorithmId, ...distractorIds].map(getAlgorithm);

describe('pickIdentifyCases', () => {
  it.each([
    [0, 'trigger'],
    [1, 'oll'],
    [2, 'pll'],
  ])('draws every choice of case %i from category %s', (caseIndex, expectedCategory) => {
    const choices = CASE_SETS.flatMap((cases) => getChoices(cases[caseIndex]));

    expect(new Set(choices.map(({ category }) => category))).toEqual(new Set([expectedCategory]));
  });

  it('offers 4 OLL choices with different shape names', () => {
    const shapeCounts = CASE_SETS.map(
      ([, ollCase]) => new Set(getChoices(ollCase).map(({ name }) => name.split(': ')[1])).size,
    );

    expect(new Set(shapeCounts)).toEqual(new Set([4]));
  });
});

describe('createIdentifyQuestion', () => {
  it('has the name of algorithmId as its answer', () => {
    const { choices, answerIndex } = createIdentifyQuestion({
      algorithmId: 'pll-t',
      distractorIds: ['pll-h', 'pll-y', 'pll-ua'],
    });

    expect(choices[answerIndex]).toBe('T-perm');
  });

  it('plays the moves of a trigger', () => {
    const { figure } = createIdentifyQuestion({ algorithmId: 'sledgehammer', distractorIds: [] });

    expect(figure).toMatchObject({ view: 'player', moves: "R' F R F'" });
  });
});
