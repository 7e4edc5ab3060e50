import { ExtensionStorage } from '@bacons/apple-targets';
import { applicationId } from 'expo-application';
import { appGroupOf } from '../names.ts';

/** Where the app leaves things for its extensions, which are processes of their own. */
export const appGroup = new ExtensionStorage(appGroupOf(applicationId!));
