import { findNextLesson, getSavedSubstepIndex } from '../lessonProgress';
import { getLesson, LESSONS } from '../lessons';

const EARLIER = '2026-03-01T10:00:00.000Z';
const LATER = '2026-03-02T10:00:00.000Z';

const createOpened = (openedAt) => ({ openedAt, completedAt: null });
const createCompleted = (openedAt) => ({ openedAt, completedAt: openedAt });

describe('findNextLesson', () => {
  it('returns lesson 1 when no lesson was opened', () => {
    expect(findNextLesson({}).id).toBe(1);
  });

  it('returns the last opened lesson while it is incomplete', () => {
    expect(findNextLesson({ 2: createOpened(EARLIER), 7: createOpened(LATER) }).id).toBe(7);
  });

  it('returns the following lesson when the last opened one is complete', () => {
    expect(findNextLesson({ 7: createCompleted(LATER) }).id).toBe(8);
  });

  it('skips complete lessons after an earlier one is reopened', () => {
    expect(findNextLesson({ 1: createCompleted(LATER), 2: createCompleted(EARLIER) }).id).toBe(3);
  });

  it('returns the first skipped lesson after lesson 10', () => {
    expect(findNextLesson({ 1: createCompleted(EARLIER), 10: createCompleted(LATER) }).id).toBe(2);
  });

  it('returns null when all lessons are complete', () => {
    const entries = LESSONS.map(({ id }) => [id, createCompleted(EARLIER)]);
    expect(findNextLesson(Object.fromEntries(entries))).toBeNull();
  });
});

describe('getSavedSubstepIndex', () => {
  it('clamps an index beyond the last sub-step', () => {
    const lesson = getLesson(1);
    expect(getSavedSubstepIndex(lesson, { substepIndex: 99 })).toBe(lesson.substeps.length - 1);
  });
});
