export const XP_REWARDS = {
  substep: 10,
  lessonQuiz: 50,
  correctAnswer: 5,
  timedSolve: 2,
  challenge: 40,
};

export const LESSON_QUIZ_PASS_SCORE = 4;
export const LESSON_QUIZ_MAX_SCORE = 5;
const MAX_LEVEL = 20;

export const RANKS = [
  { level: 1, name: 'Cube Cadet' },
  { level: 5, name: 'Layer Builder' },
  { level: 10, name: 'Algorithm Ace' },
  { level: 15, name: 'Speed Solver' },
  { level: MAX_LEVEL, name: 'Cube Master' },
];

/** Returns the total XP at which `level` starts. */
const getLevelStartXp = (level) => 50 * (level - 1) * level;

export const getLevel = (xp) => {
  let level = 1;
  while (level < MAX_LEVEL && getLevelStartXp(level + 1) <= xp) level += 1;
  return level;
};

export const getRank = (level) => RANKS.filter((rank) => rank.level <= level).pop();

/** `fraction` is the completed part of the current level; `remainingXp` is 0 at MAX_LEVEL. */
export const getLevelProgress = (xp) => {
  const level = getLevel(xp);
  const rankName = getRank(level).name;
  if (level === MAX_LEVEL) return { xp, level, rankName, fraction: 1, remainingXp: 0 };

  const startXp = getLevelStartXp(level);
  const endXp = getLevelStartXp(level + 1);
  const fraction = (xp - startXp) / (endXp - startXp);
  return { xp, level, rankName, fraction, remainingXp: endXp - xp };
};
