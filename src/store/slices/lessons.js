export const getLessonProgress = (state, lessonId) =>
  state.lessonProgress[lessonId] ?? {
    lessonId,
    substepIndex: 0,
    completedSubstepIds: [],
    openedAt: null,
    completedAt: null,
    quizBest: 0,
  };

const updateLesson = (state, lessonId, fields) => ({
  lessonProgress: {
    ...state.lessonProgress,
    [lessonId]: { ...getLessonProgress(state, lessonId), ...fields },
  },
});

export const isSubstepCompleted = (state, { lessonId, substepId }) =>
  getLessonProgress(state, lessonId).completedSubstepIds.includes(substepId);

export const LESSON_REDUCERS = {
  substepOpened: (state, { lessonId, substepIndex, timestamp }) =>
    updateLesson(state, lessonId, { substepIndex, openedAt: timestamp }),

  substepCompleted: (state, action) => {
    if (isSubstepCompleted(state, action)) return {};
    const { completedSubstepIds } = getLessonProgress(state, action.lessonId);
    return updateLesson(state, action.lessonId, {
      completedSubstepIds: [...completedSubstepIds, action.substepId],
    });
  },

  lessonQuizFinished: (state, { lessonId, correctCount, timestamp }) => {
    const { completedAt, quizBest } = getLessonProgress(state, lessonId);
    return updateLesson(state, lessonId, {
      substepIndex: 0,
      completedAt: completedAt ?? timestamp,
      quizBest: Math.max(quizBest, correctCount),
    });
  },
};
