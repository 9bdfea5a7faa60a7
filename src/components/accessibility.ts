import {useEffect, useRef} from 'react';
import type {RefObject} from 'react';
import {AccessibilityInfo} from 'react-native';
import type {Text} from 'react-native';

/** Lets a screen or dialog transition finish before focus moves. */
const FOCUS_DELAY_MS = 400;

/** Speaks message whenever it appears or changes. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}

/** Moves screen-reader focus to the returned ref on mount and when focusKey changes. */
export function useScreenReaderFocus(
  focusKey?: string,
): RefObject<Text | null> {
  const targetRef = useRef<Text>(null);
  useEffect(() => {
    const timer = setTimeout(() => {
      if (targetRef.current) {
        AccessibilityInfo.sendAccessibilityEvent(targetRef.current, 'focus');
      }
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [focusKey]);
  return targetRef;
}

/** Joins the texts of a row into one label, skipping absent ones. */
export function joinLabels(
  ...parts: (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(', ');
}
