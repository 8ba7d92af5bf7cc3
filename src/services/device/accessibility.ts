import { AccessibilityInfo } from 'react-native';

/** A screen reader reaches a control only by stepping through the others. */
const SCREEN_READER_TIMEOUT_MS = 30_000;

export async function getResponseTimeoutMs(defaultMs: number): Promise<number> {
  const hasScreenReader = await AccessibilityInfo.isScreenReaderEnabled();
  return AccessibilityInfo.getRecommendedTimeoutMillis(
    hasScreenReader ? SCREEN_READER_TIMEOUT_MS : defaultMs,
  );
}
