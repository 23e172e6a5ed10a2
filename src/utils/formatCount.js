export const formatNumber = (value) => value.toLocaleString('en-GB');

/** Returns `1 solve` or `1,200 solves`. `noun` must form its plural with `s`. */
export const formatCount = (count, noun) =>
  `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
