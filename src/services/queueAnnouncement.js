import { AccessibilityInfo } from 'react-native';

/** Has VoiceOver speak `text` after its current speech, which a plain announcement interrupts. */
export const queueAnnouncement = (text) =>
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
