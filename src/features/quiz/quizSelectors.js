import { createSelector } from 'reselect';
import { QUESTIONS_BY_CATEGORY } from '../../domain/quizQuestions';
import { partitionQuestions } from '../../domain/quizSession';
import { selectQuizAttempts } from '../../store/selectors';

const summarizeCategory = (category, allAttempts) => {
  const attempts = allAttempts.filter((attempt) => attempt.category === category);
  const { missed, mastered } = partitionQuestions(QUESTIONS_BY_CATEGORY[category], attempts);
  return {
    category,
    answerCount: attempts.length,
    correctCount: attempts.filter(({ correct }) => correct).length,
    missedCount: missed.length,
    masteredCount: mastered.length,
  };
};

export const selectCategorySummaries = createSelector([selectQuizAttempts], (attempts) =>
  Object.keys(QUESTIONS_BY_CATEGORY).map((category) => summarizeCategory(category, attempts)),
);
