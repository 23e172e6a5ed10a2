import * as fc from 'fast-check';
import { SOLVED_FACELETS, applySequence } from '../../cube/facelets';
import { parseSequence } from '../../cube/notation';
import {
  completeTurn,
  createPlayback,
  getActiveTurn,
  jumpToStep,
  playToStep,
  queueSteps,
} from '../playback';

const MOVES = parseSequence("R U2 M' x f");
const START = createPlayback(MOVES.length);

const completeActiveTurn = (playback) => completeTurn(playback, playback.turnId);

const completeAllTurns = (playback) =>
  playback.direction === 0 ? playback : completeAllTurns(completeActiveTurn(playback));

describe('playback', () => {
  it('clamps the initial step to the move count', () => {
    expect(createPlayback(5, 9).stepIndex).toBe(5);
  });

  it('counts every tap that arrives during a turn', () => {
    expect(completeAllTurns([1, 1, 1, -1].reduce(queueSteps, START)).stepIndex).toBe(2);
  });

  it('turns faster while taps are queued', () => {
    expect(getActiveTurn(queueSteps(START, 3), MOVES, 1).rate).toBeGreaterThan(1);
  });

  it('stops playing at the last step', () => {
    const playback = completeAllTurns(playToStep(START, Infinity));
    expect(playback).toMatchObject({ stepIndex: 5, isPlaying: false });
  });

  it('finishes only the turn in progress after a pause', () => {
    expect(completeAllTurns(queueSteps(playToStep(START, 5), 0)).stepIndex).toBe(1);
  });

  it('reverses the direction of a half turn when stepping back', () => {
    const playback = queueSteps(createPlayback(MOVES.length, 2), -1);
    expect(getActiveTurn(playback, MOVES, 1).move).toEqual({ family: 'U', quarterTurns: -2 });
  });

  it('ignores the end of a turn that a jump superseded', () => {
    const turning = queueSteps(START, 1);
    const jumped = queueSteps(jumpToStep(turning, 3), 1);
    expect(completeTurn(jumped, turning.turnId)).toBe(jumped);
  });

  it('animates exactly the moves up to stepIndex, for any order of taps and turn ends', () => {
    const eventLists = fc.array(fc.constantFrom(1, -1, 0, 'play', 'turnEnd'), { size: 'large' });
    const property = fc.property(eventLists, (events) => {
      const animatedMoves = [];
      const { stepIndex } = events.reduce((playback, event) => {
        if (event === 'play') return playToStep(playback, Infinity);
        if (event !== 'turnEnd') return queueSteps(playback, event);
        if (playback.direction !== 0) animatedMoves.push(getActiveTurn(playback, MOVES, 1).move);
        return completeActiveTurn(playback);
      }, START);

      expect(applySequence(SOLVED_FACELETS, animatedMoves)).toBe(
        applySequence(SOLVED_FACELETS, MOVES.slice(0, stepIndex)),
      );
    });
    fc.assert(property, { seed: 1 });
  });
});
