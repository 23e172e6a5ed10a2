import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak the non-empty `phrases` whenever they change. */
export const useAnnouncement = (phrases) => {
  const announcement = phrases.filter(Boolean).join('. ');

  useEffect(() => {
    if (announcement) {
      AccessibilityInfo.announceForAccessibility(announcement);
    }
  }, [announcement]);
};
