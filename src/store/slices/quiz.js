import { appendItem } from '../chunkedList';

export const QUIZ_REDUCERS = {
  quizAnswered: ({ quizAttempts }, { id, questionId, category, correct, timestamp }) => {
    const attempt = { id, questionId, category, correct, answeredAt: timestamp };
    return { quizAttempts: appendItem(quizAttempts, attempt) };
  },

  quizSessionFinished: ({ finishedQuizCategories }, { category }) =>
    finishedQuizCategories.includes(category)
      ? {}
      : { finishedQuizCategories: [...finishedQuizCategories, category] },
};
