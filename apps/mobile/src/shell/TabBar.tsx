import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import MapPin from 'lucide-react-native/icons/map-pin';
import Route from 'lucide-react-native/icons/route';
import Search from 'lucide-react-native/icons/search';
import Star from 'lucide-react-native/icons/star';
import TrainFrontTunnel from 'lucide-react-native/icons/train-front-tunnel';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CountdownBar } from '../features/reminders/CountdownBar.tsx';
import { useWords } from '../i18n/useWords.ts';
import { Icon, Text, Touchable, type Glyph } from '../kit/index.ts';
import type { TabParams } from '../navigation.tsx';
import { column, corner, gap, themed } from '../theme/index.ts';
import { Foot } from './Foot.tsx';

const GLYPHS: Record<keyof TabParams, Glyph> = {
  Nearby: MapPin,
  Search,
  Plan: Route,
  Metro: TrainFrontTunnel,
  Favourites: Star,
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { t } = useWords();

  return (
    <Foot>
      <CountdownBar />
      <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
        <View role="tablist" style={styles.tabs}>
          {state.routes.map((route, index) => {
            const name = route.name as keyof TabParams;
            const selected = index === state.index;
            const label = t(`common.tabs.${name}`);
            const colour = selected ? 'brand' : 'muted';
            const open = (): void => {
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              if (!selected) navigation.navigate(name);
            };
            return (
              <Touchable
                key={name}
                role="tab"
                aria-selected={selected}
                accessibilityShowsLargeContentViewer
                accessibilityLargeContentTitle={label}
                onPress={open}
                style={styles.tab}
              >
                <View style={[styles.halo, selected && styles.lit]}>
                  <Icon glyph={GLYPHS[name]} size={22} colour={colour} />
                </View>
                <Text
                  variant="tag"
                  colour={colour}
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.1}
                  style={[styles.label, !selected && styles.idle]}
                >
                  {label}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </View>
    </Foot>
  );
}

const useStyles = themed((palette) => ({
  bar: { borderTopWidth: 1, borderColor: palette.rule, backgroundColor: palette.card },
  tabs: { ...column, flexDirection: 'row', paddingHorizontal: gap.xs },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 6 },
  halo: {
    paddingHorizontal: 16,
    paddingVertical: 4,
    borderRadius: corner.round,
    overflow: 'hidden',
  },
  lit: { backgroundColor: palette.brandTint },
  label: { fontSize: 11 },
  idle: { fontWeight: '400' },
}));
