import { useWords } from '@lailo/mobile/src/i18n/useWords.ts';
import { Card, Icon, IconButton, Row } from '@lailo/mobile/src/kit/index.ts';
import { gap, PaletteContext, useChosenPalette } from '@lailo/mobile/src/theme/index.ts';
import BellRing from 'lucide-react-native/icons/bell-ring';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { dismissNotification, tapNotification, useTray } from './notifications.ts';

/** The pretend phone's notifications, which stay until they are tapped or dismissed. */
export function NotificationBanners(): ReactElement {
  const { t } = useWords();
  const palette = useChosenPalette();
  const shown = useTray((tray) => tray.shown);
  return (
    <PaletteContext value={palette}>
      <View aria-live="assertive" style={styles.tray}>
        {shown.map((notification, index) => (
          <Card key={shown.length - index} testID="notification" style={styles.banner}>
            <Row
              strong
              title={notification.title}
              caption={notification.body}
              onPress={() => tapNotification(notification)}
              leading={
                <View style={[styles.appIcon, { backgroundColor: palette.sign }]}>
                  <Icon glyph={BellRing} colour="onSign" />
                </View>
              }
              action={
                <IconButton
                  glyph={X}
                  size={18}
                  colour="muted"
                  label={t('common.close')}
                  onPress={() => dismissNotification(notification)}
                />
              }
            />
          </Card>
        ))}
      </View>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  tray: { position: 'absolute', top: gap.sm, left: gap.sm, right: gap.sm, gap: gap.sm },
  banner: { boxShadow: '0 8px 24px #00000040' },
  appIcon: { padding: gap.sm, borderRadius: 10 },
});
