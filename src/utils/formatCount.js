// toLocaleString would construct a formatter on every call.
let numberFormat;

export const formatNumber = (value) => {
  numberFormat ??= new Intl.NumberFormat('en-GB');
  return numberFormat.format(value);
};

/** Returns `1 solve` or `1,200 solves`. `noun` must form its plural with `s`. */
export const formatCount = (count, noun) =>
  `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
