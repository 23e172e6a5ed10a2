import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

const announceImmediately = (text) => AccessibilityInfo.announceForAccessibility(text);

/** Has the screen reader speak the non-empty `phrases` whenever they change. */
export const useAnnouncement = (phrases, announceText = announceImmediately) => {
  const announcement = phrases.filter(Boolean).join('. ');

  useEffect(() => {
    if (announcement) announceText(announcement);
  }, [announcement, announceText]);
};
