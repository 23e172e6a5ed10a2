// A move is `{ family, quarterTurns }`. `family` is one of UDLRFB (faces), MES (slices), udlrfb
// (wide moves) or xyz (rotations). `quarterTurns` is 1, -1, 2 or -2; positive is clockwise.
import { getMoveRotation } from './geometry';

const MAX_SEQUENCE_LENGTH = 10_000;
const PRIME_VARIANT_PATTERN = /[’‘′`´]/g;
// An opening parenthesis, a closing one with its repeat count and prime, or a run of moves.
const TOKEN_PATTERN = /\(|\)\d*'?|[^\s()]+/g;
const MOVE_PATTERN = /(?:[UDLRFB]w|[UDLRFBMESudlrfbxyz])(?:[123]'?|'2?)?/g;

/** Reduces `quarterTurns` modulo 4 to 0, 1, 2 or -1. */
const normalizeQuarterTurns = (quarterTurns) => {
  const remainder = ((quarterTurns % 4) + 4) % 4;
  return remainder === 3 ? -1 : remainder;
};

export const isRotation = ({ family }) => 'xyz'.includes(family);

export const formatMove = ({ family, quarterTurns }) =>
  `${family}${Math.abs(quarterTurns) === 2 ? '2' : ''}${quarterTurns < 0 ? "'" : ''}`;

export const formatSequence = (moves) => moves.map(formatMove).join(' ');

/** A half turn is its own inverse and keeps its direction. */
export const invertSequence = (moves) =>
  moves
    .map(({ family, quarterTurns }) => ({
      family,
      quarterTurns: Math.abs(quarterTurns) === 2 ? quarterTurns : -quarterTurns,
    }))
    .reverse();

const parseMoveText = (text) => {
  const turnCount = Number(text.match(/\d/)?.[0] ?? 1);
  return {
    family: text[1] === 'w' ? text[0].toLowerCase() : text[0],
    quarterTurns: normalizeQuarterTurns(turnCount) * (text.includes("'") ? -1 : 1),
  };
};

const parseMoveToken = (token, tokenIndex) => {
  const moveTexts = token.match(MOVE_PATTERN) ?? [];
  if (moveTexts.join('') !== token) {
    throw new SyntaxError(`unknown token "${token}" at index ${tokenIndex}`);
  }
  return moveTexts.map(parseMoveText);
};

const expandGroup = (moves, closingToken, tokenIndex) => {
  const repeatCount = Number(closingToken.match(/\d+/)?.[0] ?? 1);
  const maxRepeatCount = Math.floor(MAX_SEQUENCE_LENGTH / Math.max(moves.length, 1));
  if (repeatCount < 1 || repeatCount > maxRepeatCount) {
    throw new RangeError(
      `repeat count at index ${tokenIndex} must be from 1 to ${maxRepeatCount}, got ${repeatCount}`,
    );
  }
  return Array(repeatCount)
    .fill(closingToken.endsWith("'") ? invertSequence(moves) : moves)
    .flat();
};

/**
 * Parses notation such as `R U2' Rw (r U)2`, with any whitespace or none between moves.
 * Errors name the token and its zero-based index; a parenthesis counts as a token.
 */
export const parseSequence = (text) => {
  const tokens = text.replace(PRIME_VARIANT_PATTERN, "'").match(TOKEN_PATTERN) ?? [];
  const moves = [];
  const openGroups = [];
  tokens.forEach((token, tokenIndex) => {
    if (token === '(') {
      openGroups.push({ tokenIndex, firstMoveIndex: moves.length });
    } else if (token.startsWith(')')) {
      if (openGroups.length === 0) throw new SyntaxError(`unmatched ")" at index ${tokenIndex}`);
      moves.push(...expandGroup(moves.splice(openGroups.pop().firstMoveIndex), token, tokenIndex));
    } else {
      moves.push(...parseMoveToken(token, tokenIndex));
    }
    if (moves.length > MAX_SEQUENCE_LENGTH) {
      throw new RangeError(`sequence exceeds ${MAX_SEQUENCE_LENGTH} moves at index ${tokenIndex}`);
    }
  });
  if (openGroups.length > 0) {
    throw new SyntaxError(`unmatched "(" at index ${openGroups[0].tokenIndex}`);
  }
  return moves;
};

/** Returns the index of `move`'s family among the trailing moves on its axis, or -1. */
const findMergeIndex = (moves, move) => {
  const { axisIndex } = getMoveRotation(move);
  for (let index = moves.length - 1; index >= 0; index -= 1) {
    if (moves[index].family === move.family) return index;
    if (getMoveRotation(moves[index]).axisIndex !== axisIndex) break;
  }
  return -1;
};

/** Merges and cancels moves of one family, also across moves that they commute with (`R L R'`). */
export const simplifySequence = (moves) => {
  const simplified = [];
  for (const move of moves) {
    const mergeIndex = findMergeIndex(simplified, move);
    if (mergeIndex === -1) {
      simplified.push(move);
      continue;
    }
    const quarterTurns = normalizeQuarterTurns(
      simplified[mergeIndex].quarterTurns + move.quarterTurns,
    );
    if (quarterTurns === 0) simplified.splice(mergeIndex, 1);
    else simplified[mergeIndex] = { family: move.family, quarterTurns };
  }
  return simplified;
};
