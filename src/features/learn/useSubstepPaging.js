import { useDeferredValue, useEffect, useState } from 'react';
import { useDispatch, useSelector } from '../../contexts/StoreContext';
import { getSavedSubstepIndex } from '../../domain/lessonProgress';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { selectLessonProgress } from '../../store/selectors';

/** Keeps the page of `pagerRef` and the lesson's saved sub-step index equal. */
export const useSubstepPaging = (lesson, pagerRef) => {
  const dispatch = useDispatch();
  const isMotionReduced = useReducedMotion();
  const substepIndex = getSavedSubstepIndex(lesson, useSelector(selectLessonProgress)[lesson.id]);
  const [initialIndex] = useState(substepIndex);

  useEffect(() => {
    dispatch({ type: 'substepOpened', lessonId: lesson.id, substepIndex: initialIndex });
  }, [dispatch, lesson.id, initialIndex]);

  const openSubstep = (index) => {
    dispatch({ type: 'substepOpened', lessonId: lesson.id, substepIndex: index });
    if (isMotionReduced) pagerRef.current.setPageWithoutAnimation(index);
    else pagerRef.current.setPage(index);
  };

  // Only the current page renders urgently. Its neighbors follow, and all other pages stay empty.
  const deferredIndex = useDeferredValue(substepIndex, -Infinity);
  const isPageRendered = (index) => index === substepIndex || Math.abs(index - deferredIndex) <= 1;

  return { initialIndex, substepIndex, isPageRendered, openSubstep };
};
