import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Settings from 'lucide-react-native/icons/settings';
import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useWords } from '../i18n/useWords.ts';
import { column, gap, TOUCH_SIZE, typeScale } from '../theme/index.ts';
import { Chip, type ChipProps } from './Chip.tsx';
import { IconButton, type Glyph } from './Icon.tsx';
import { splitRouteNumber } from './route-number.ts';
import { Stack } from './Stack.tsx';
import { Caption, Text } from './Text.tsx';
import { useLargeText, useNarrowerThan, useTextScale } from './TextWindow.tsx';
import { widthInDigits } from './text-width.ts';

const ROOM_TO_INDENT = 360;
const DIGIT_EMS = 0.55;
const LONGEST_WHOLE_NAME = 12;

interface HeaderProps {
  title: string;
  /** The rest of a long title, on a line of its own. */
  detail?: string | undefined;
  subtitle?: string | undefined;
  /** A tab has nothing to go back to. */
  tab?: boolean;
  /** Icon buttons. */
  children?: ReactNode;
}

/** For a `Header`: a long route name leads with its number. */
export function routeTitle(name: string): Pick<HeaderProps, 'title' | 'detail'> {
  const [title, detail] =
    widthInDigits(name) > LONGEST_WHOLE_NAME ? splitRouteNumber(name) : [name];
  return { title, detail };
}

function linesOf(title: string, variant: keyof typeof typeScale, room: number): number {
  return (widthInDigits(title) * DIGIT_EMS * typeScale[variant].fontSize) / room;
}

/** The largest type in which a title fits `room` points, on one line if it can. */
function variantToFit(title: string, room: number): keyof typeof typeScale {
  if (linesOf(title, 'title', room) <= 1) return 'title';
  if (linesOf(title, 'time', room) <= 1) return 'time';
  return linesOf(title, 'heading', room) <= 2 ? 'heading' : 'control';
}

export function Header({
  title,
  detail,
  subtitle,
  tab = false,
  children,
}: HeaderProps): ReactElement {
  const { t } = useWords();
  const navigation = useNavigation();
  const width = Math.min(useWindowDimensions().width, column.maxWidth);
  const flush = useNarrowerThan(ROOM_TO_INDENT) || tab;
  const buttons = Children.toArray(children).length + 1;
  const room = (width - gap.sm - buttons * TOUCH_SIZE) / useTextScale();
  const underButtons = useLargeText() && linesOf(title, 'heading', room) > 1;
  const heading = (
    <Text
      role="heading"
      variant={underButtons ? 'heading' : variantToFit(title, room)}
      style={styles.title}
    >
      {title}
    </Text>
  );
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
        <Stack grow>{!underButtons && heading}</Stack>
        {children}
      </View>
      {underButtons && <View style={styles.ownLine}>{heading}</View>}
      {!!detail && (
        <Text variant="control" style={[styles.subtitle, styles.detail, flush && styles.inset]}>
          {detail}
        </Text>
      )}
      {!!subtitle && <Caption style={[styles.subtitle, flush && styles.inset]}>{subtitle}</Caption>}
    </View>
  );
}

/** A chip beside a title. With large text it leaves the title the room, and is only its glyph. */
export function HeaderChip({ style, ...chip }: ChipProps & { glyph: Glyph }): ReactElement {
  return useLargeText() ? <IconButton {...chip} /> : <Chip {...chip} style={style} />;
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
  title: { marginVertical: gap.xs },
  ownLine: { paddingHorizontal: gap.md },
  detail: { marginBottom: gap.xs },
  // It runs under the buttons, and lets their touches through.
  subtitle: {
    marginTop: -gap.xs,
    paddingLeft: TOUCH_SIZE,
    paddingRight: gap.md,
    pointerEvents: 'none',
  },
  inset: { paddingLeft: gap.md },
});
