/** The class of the Android widget's receiver. */
export const ANDROID_WIDGET = 'PinnedStops';

/** AppGroup.swift names it the same way. */
export function appGroupOf(appId: string): string {
  return `group.${appId}`;
}
