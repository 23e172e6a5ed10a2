/** A tone is the name of its color token. */
export const ICON_BY_TONE = {
  info: 'information-outline',
  primary: 'lightbulb-on-outline',
  success: 'check-circle-outline',
  danger: 'alert-circle-outline',
};
