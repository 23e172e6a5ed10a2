import algorithms from '../content/algorithms.json';
import { shuffleArray } from '../cube/random';
import { getAlgorithm } from './algorithms';

const CHOICE_COUNT = 4;

const PROMPT_BY_CATEGORY = {
  trigger: 'Which trigger is the cube playing?',
  oll: 'Look at the shape of the yellow stickers. Which OLL is it?',
  pll: 'Follow the arrows. Which PLL is it?',
};

export const IDENTIFY_CASE_COUNT = Object.keys(PROMPT_BY_CATEGORY).length;

/** Drops the number or variant letter: `OLL 3: Dot` gives `Dot`, and `Ga-perm` gives `G`. */
const getFamilyName = ({ name }) => name.replace(/^OLL \d+: |[a-d]?-perm$/, '');

const isFirstOfFamily = (algorithm, index, candidates) =>
  candidates.findIndex((other) => getFamilyName(other) === getFamilyName(algorithm)) === index;

/** Picks a trigger, an OLL and a PLL, each with distractors from other families of its category. */
export const pickIdentifyCases = (random) =>
  Object.keys(PROMPT_BY_CATEGORY).map((category) => {
    const candidates = algorithms.filter((algorithm) => algorithm.category === category);
    const [algorithmId, ...distractorIds] = shuffleArray(candidates, random)
      .filter(isFirstOfFamily)
      .slice(0, CHOICE_COUNT)
      .map(({ id }) => id);
    return { algorithmId, distractorIds };
  });

export const isCaseBundled = ({ algorithmId, distractorIds }) =>
  [algorithmId, ...distractorIds].every((id) =>
    algorithms.some((algorithm) => algorithm.id === id),
  );

export const createIdentifyQuestion = ({ algorithmId, distractorIds }) => {
  const { category, description, moves } = getAlgorithm(algorithmId);
  // A trigger has no recognizable case diagram, so it is played instead.
  const figure =
    category === 'trigger'
      ? { view: 'player', setup: '', moves }
      : { view: 'algorithm', algorithmId };

  return {
    id: `identify-${algorithmId}`,
    category: 'algorithm_names',
    prompt: PROMPT_BY_CATEGORY[category],
    figure,
    choices: [algorithmId, ...distractorIds].map((id) => getAlgorithm(id).name),
    answerIndex: 0,
    explanation: description,
  };
};
