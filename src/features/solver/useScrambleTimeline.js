import { useMemo } from 'react';
import { getScrambleFacelets } from '../../domain/scrambleFacelets';
import { buildTimeline } from '../../domain/walkthrough/timeline';

/** Returns the timeline of `scramble` in `methodId`, or null when `scramble` is not notation. */
export const useScrambleTimeline = (scramble, methodId) =>
  useMemo(() => {
    const facelets = getScrambleFacelets(scramble);
    return facelets && buildTimeline(facelets, methodId);
  }, [scramble, methodId]);
