import algorithmNames from '../content/quizQuestions/algorithmNames.json';
import concepts from '../content/quizQuestions/concepts.json';
import cubePieces from '../content/quizQuestions/cubePieces.json';
import mistakes from '../content/quizQuestions/mistakes.json';
import nextStep from '../content/quizQuestions/nextStep.json';
import notation from '../content/quizQuestions/notation.json';
import sequenceMatch from '../content/quizQuestions/sequenceMatch.json';

export const QUESTIONS_BY_CATEGORY = {
  notation,
  algorithm_names: algorithmNames,
  concepts,
  cube_pieces: cubePieces,
  sequence_match: sequenceMatch,
  mistakes,
  next_step: nextStep,
};

export const QUIZ_QUESTIONS = Object.values(QUESTIONS_BY_CATEGORY).flat();
