import { applyNotation, applySequence, SOLVED_FACELETS } from '../../cube/facelets';
import { formatSequence, parseSequence } from '../../cube/notation';
import { findPiece, isPieceSolved } from '../../cube/pieces';
import { LESSONS } from '../../domain/lessons';
import { STAGE_GOALS, STAGE_IDS } from '../../domain/stageGoals';
import { RULES_BY_STAGE } from './lessonRules';
import { listNotations } from './quizText';

// Longer text takes space from the cube on a 320×568 screen.
const MAX_NARRATION_LENGTH = 115;
const MAX_TITLE_LENGTH = 23;
const FIRST_METHOD_LESSON_ORDER = 3;

const SUBSTEPS = LESSONS.flatMap((lesson) => lesson.substeps);
const METHOD_SUBSTEPS = LESSONS.filter(({ order }) => order >= FIRST_METHOD_LESSON_ORDER).flatMap(
  (lesson) => lesson.substeps,
);

const getStartFacelets = ({ setup }) => applyNotation(SOLVED_FACELETS, setup);
const getEndFacelets = (substep) => applyNotation(getStartFacelets(substep), substep.moves);
const listNarration = ({ instruction, cues = [] }) => [instruction, ...cues.map((cue) => cue.text)];

const isGoalMet = (facelets, { goal, solvedPieces = [] }) =>
  STAGE_GOALS[goal](facelets) && solvedPieces.every((colors) => isPieceSolved(facelets, colors));

const findRuleAtStart = (facelets, moves) => {
  const stageId = STAGE_IDS.find((id) => !STAGE_GOALS[id](facelets));
  return RULES_BY_STAGE[stageId].find(
    (rule) =>
      rule.isMatch(facelets) &&
      formatSequence(rule.moves) === formatSequence(moves.slice(0, rule.moves.length)),
  );
};

/** Splits `moves` into the rules that they apply and the single moves between those rules. */
const traceMoves = (facelets, moves) => {
  if (moves.length === 0) return [];
  const step = findRuleAtStart(facelets, moves) ?? { name: null, moves: moves.slice(0, 1) };
  return [step, ...traceMoves(applySequence(facelets, step.moves), moves.slice(step.moves.length))];
};

const traceSubstep = (substep) =>
  traceMoves(getStartFacelets(substep), parseSequence(substep.moves));

describe('lessons', () => {
  it('are ordered from 1 to 10', () => {
    expect(LESSONS.map(({ order }) => order)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);
  });

  it('have at least 4 sub-steps each', () => {
    expect(LESSONS.filter(({ substeps }) => substeps.length < 4)).toEqual([]);
  });

  it('have only valid notation between backticks', () => {
    expect(() => listNotations(JSON.stringify(LESSONS)).forEach(parseSequence)).not.toThrow();
  });

  it('demonstrate every rule that has moves', () => {
    const demonstratedSteps = METHOD_SUBSTEPS.flatMap(traceSubstep);
    const missingRules = Object.values(RULES_BY_STAGE)
      .flat()
      .filter((rule) => rule.moves.length > 0 && !demonstratedSteps.includes(rule));
    expect(missingRules).toEqual([]);
  });
});

describe('sub-steps', () => {
  it('have distinct ids', () => {
    expect(new Set(SUBSTEPS.map(({ id }) => id)).size).toBe(SUBSTEPS.length);
  });

  it.each(['instruction', 'moves', 'diagramCaption', 'explanation', 'tips', 'mistakes'])(
    'have a non-empty %s field',
    (field) => {
      expect(SUBSTEPS.filter((substep) => !substep[field]?.length)).toEqual([]);
    },
  );

  it('name a known diagram', () => {
    const diagrams = ['top', 'corner', 'below', 'net'];
    expect(SUBSTEPS.filter(({ diagram }) => !diagrams.includes(diagram))).toEqual([]);
  });

  it('name existing pieces in focusPieces', () => {
    const pieces = SUBSTEPS.flatMap(({ focusPieces = [] }) => focusPieces);
    expect(pieces.filter((colors) => !findPiece(SOLVED_FACELETS, colors))).toEqual([]);
  });

  it(`have a title of at most ${MAX_TITLE_LENGTH} characters`, () => {
    expect(SUBSTEPS.filter(({ title }) => title.length > MAX_TITLE_LENGTH)).toEqual([]);
  });

  it(`have instructions and cues of at most ${MAX_NARRATION_LENGTH} characters`, () => {
    const texts = SUBSTEPS.flatMap(listNarration);
    expect(texts.filter((text) => text.length > MAX_NARRATION_LENGTH)).toEqual([]);
  });

  it.each(SUBSTEPS)('$id reaches its goal', (substep) => {
    expect(isGoalMet(getEndFacelets(substep), substep)).toBe(true);
  });

  it.each(SUBSTEPS.filter(({ cues }) => cues))('$id has cues that join into moves', (substep) => {
    expect(substep.cues.map(({ moves }) => moves).join(' ')).toBe(substep.moves);
  });
});

describe.each(METHOD_SUBSTEPS)('method sub-step $id', (substep) => {
  it('does not start at its goal', () => {
    expect(isGoalMet(getStartFacelets(substep), substep)).toBe(false);
  });

  it('ends with every earlier stage intact', () => {
    const facelets = getEndFacelets(substep);
    const earlierStageIds = STAGE_IDS.slice(0, STAGE_IDS.indexOf(substep.goal));
    expect(earlierStageIds.filter((stageId) => !STAGE_GOALS[stageId](facelets))).toEqual([]);
  });

  it('makes only U turns and y rotations between its rules', () => {
    const otherMoves = traceSubstep(substep).flatMap(({ name, moves }) => (name ? [] : moves));
    expect(otherMoves.filter(({ family }) => !['U', 'y'].includes(family))).toEqual([]);
  });
});

describe('the whole solve', () => {
  const substeps = SUBSTEPS.filter(({ id }) => id.startsWith('solve-'));

  it('starts from the scramble that its explanation quotes', () => {
    const [scramble] = listNotations(substeps[0].explanation[0]);
    expect(substeps[0].setup).toBe(`${scramble} z2`);
  });

  it('continues on each page from the end of the previous page', () => {
    expect(substeps.slice(1).map(getStartFacelets)).toEqual(
      substeps.slice(0, -1).map(getEndFacelets),
    );
  });
});
