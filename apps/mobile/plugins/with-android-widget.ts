import { AndroidConfig, withPlugins, withStringsXml, type ConfigPlugin } from 'expo/config-plugins';
import type { Widget } from 'react-native-android-widget';
import { ANDROID_WIDGET } from '../src/device/surfaces/names.ts';
import { SYSTEM_WORDS, widgetStrings } from './locales.ts';

const widget: Widget = {
  name: ANDROID_WIDGET,
  label: '@string/widget_name',
  description: SYSTEM_WORDS.en.widgetSummary,
  previewImage: './assets/widget-preview.png',
  minWidth: '140dp',
  minHeight: '110dp',
  targetCellWidth: 4,
  targetCellHeight: 2,
  resizeMode: 'horizontal|vertical',
  // The least that Android allows. It also restarts our own schedule, should that be lost.
  updatePeriodMillis: 30 * 60 * 1000,
};

/** Android needs a default for every translated string. */
const withDefaultStrings: ConfigPlugin = (config) =>
  withStringsXml(config, (mod) => {
    const items = Object.entries(widgetStrings('en')).map(([name, value]) =>
      AndroidConfig.Resources.buildResourceItem({ name, value, translatable: true }),
    );
    mod.modResults = AndroidConfig.Strings.setStringItem(items, mod.modResults);
    return mod;
  });

const withAndroidWidget: ConfigPlugin = (config) =>
  withPlugins(config, [withDefaultStrings, ['react-native-android-widget', { widgets: [widget] }]]);

export default withAndroidWidget;
