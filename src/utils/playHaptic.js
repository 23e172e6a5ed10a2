import * as Haptics from 'expo-haptics';

const HAPTIC_PLAYERS = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

/** Plays the haptic named `type` unless `settings.haptics` is off. */
export const playHaptic = (type, settings) => {
  if (settings.haptics) HAPTIC_PLAYERS[type]();
};
