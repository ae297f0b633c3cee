import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

interface AnnouncementProps {
  readonly text: string;
}

/**
 * Has a phone's screen reader say `text` when it appears or changes. Put it beside whatever has `role="alert"`,
 * which does the same in a browser and nothing on a phone.
 */
export function Announcement({ text }: AnnouncementProps): null {
  useEffect(() => void AccessibilityInfo.announceForAccessibility(text), [text]);
  return null;
}
