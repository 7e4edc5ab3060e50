import { bundleInfo } from '@lailo/network';
import Bike from 'lucide-react-native/icons/bike';
import Database from 'lucide-react-native/icons/database';
import Landmark from 'lucide-react-native/icons/landmark';
import Languages from 'lucide-react-native/icons/languages';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { version } from '../../../package.json';
import { useBundled } from '../../hooks/useBundled.ts';
import { useWords } from '../../i18n/useWords.ts';
import {
  Caption,
  Card,
  Header,
  IconTile,
  Row,
  Screen,
  ScreenScroll,
  SectionTitle,
  Stack,
  SwitchRow,
  Text,
  useLargeText,
  Wordmark,
} from '../../kit/index.ts';
import type { ScreenProps } from '../../navigation.tsx';
import { setPreferences, usePreferences } from '../../storage/preferences.ts';
import { gap } from '../../theme/index.ts';
import { SyncSwitch } from '../sync/SyncSwitch.tsx';
import { SettingPicker } from './SettingPicker.tsx';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useWords();
  const preferences = usePreferences();
  const data = useBundled(bundleInfo, []);
  return (
    <Screen>
      <Header title={t('common.settings')} />
      <ScreenScroll>
        <SectionTitle>{t('settings.display')}</SectionTitle>
        <Card>
          <SettingPicker
            glyph={Languages}
            title={t('settings.language')}
            labels={{ system: t('settings.system'), 'zh-Hant': '繁體中文', en: 'English' }}
            value={preferences.language}
            onChange={(language) => setPreferences({ language })}
          />
          <SettingPicker
            glyph={SunMoon}
            title={t('settings.appearance')}
            labels={{
              system: t('settings.system'),
              light: t('settings.light'),
              dark: t('settings.dark'),
            }}
            value={preferences.appearance}
            onChange={(appearance) => setPreferences({ appearance })}
          />
          <SwitchRow
            leading={<IconTile glyph={Bike} />}
            title={t('settings.showBikes')}
            value={preferences.showBikes}
            onChange={(showBikes) => setPreferences({ showBikes })}
          />
        </Card>

        <SectionTitle>{t('settings.yourData')}</SectionTitle>
        <Card>
          <SyncSwitch />
          <Row
            leading={<IconTile glyph={ShieldCheck} />}
            title={t('settings.privacy.title')}
            caption={t('settings.privacy.caption')}
            onPress={() => navigation.navigate('Privacy')}
          />
        </Card>

        <SectionTitle>{t('settings.transitData')}</SectionTitle>
        <Card>
          <Row
            stacked={useLargeText()}
            leading={<IconTile glyph={Database} />}
            title={t('settings.dataVersion')}
            caption={t('settings.dataUpdates')}
            trailing={<Text colour="muted">{data?.version.replace(/-/g, '/')}</Text>}
          />
          <Row
            leading={<IconTile glyph={Landmark} />}
            title={t('settings.credits.title')}
            caption={t('settings.credits.required')}
            onPress={() => navigation.navigate('Credits')}
          />
        </Card>

        <Stack space="xs" style={styles.signature}>
          <Wordmark />
          <Caption>{t('settings.version', { version })}</Caption>
        </Stack>
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({ signature: { alignItems: 'center', paddingVertical: gap.xl } });
