import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { AccessibilityInfo, Linking } from 'react-native';
import { showMessage, type MessageOptions } from 'react-native-flash-message';
import { currentWords } from '../i18n/useWords.ts';
import type { Action } from './Banner.tsx';

export interface ToastMessage extends MessageOptions {
  action: Action | undefined;
}

/** A short message above the tabs. One with an action, such as Undo, stays longer. */
export function toast(message: string, action?: Action): void {
  const options: ToastMessage = { message, action, duration: action ? 6000 : 3000 };
  showMessage(options);
  AccessibilityInfo.announceForAccessibility(message);
}

/** A light tap that confirms what the rider just did. */
export function confirmByTouch(): void {
  // Some phones have no motor.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}

/** Opens a web page or a phone number outside the app. */
export function openOutside(url: string): void {
  Linking.openURL(url).catch(() => toast(currentWords().t('common.linkFailed')));
}
