import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../i18n/useWords.ts';
import { gap, TOUCH_SIZE } from '../theme/index.ts';
import { IconButton } from './Icon.tsx';
import { Stack } from './Stack.tsx';
import { Caption, Text } from './Text.tsx';
import { widthInDigits } from './text-width.ts';

/** A header doesn't scroll, so it leaves most of the growth to what is under it. */
const MAX_SCALE = 1.4;

interface HeaderProps {
  title: string;
  subtitle?: string | undefined;
  /** A tab has nothing to go back to. */
  tab?: boolean;
  /** Icon buttons. */
  children?: ReactNode;
}

function variantToFit(title: string): 'title' | 'time' | 'heading' {
  const width = widthInDigits(title);
  if (width <= 12) return 'title';
  return width <= 22 ? 'time' : 'heading';
}

export function Header({ title, subtitle, tab = false, children }: HeaderProps): ReactElement {
  const { t } = useWords();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <View style={[styles.line, tab && styles.inset]}>
        {!tab && (
          <IconButton
            glyph={ChevronLeft}
            size={26}
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
        )}
        <Stack grow>
          <Text
            role="heading"
            variant={variantToFit(title)}
            numberOfLines={3}
            maxFontSizeMultiplier={MAX_SCALE}
          >
            {title}
          </Text>
        </Stack>
        {children}
      </View>
      {!!subtitle && (
        <Caption
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_SCALE}
          style={[styles.subtitle, tab && styles.inset]}
        >
          {subtitle}
        </Caption>
      )}
    </View>
  );
}

export function SettingsButton(): ReactElement {
  const { t } = useWords();
  const { navigate } = useNavigation();
  return (
    <IconButton
      glyph={Settings}
      label={t('common.settings')}
      onPress={() => navigate('Settings')}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: gap.xs, paddingTop: gap.xs, paddingBottom: gap.sm },
  line: { flexDirection: 'row', alignItems: 'center', minHeight: 48 },
  // It runs under the buttons, and lets their touches through.
  subtitle: {
    marginTop: -gap.xs,
    paddingLeft: TOUCH_SIZE,
    paddingRight: gap.md,
    pointerEvents: 'none',
  },
  inset: { paddingLeft: gap.md },
});
