import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useWords } from '../../i18n/useWords.ts';
import { Caption, Icon, Inline, Stack, Tag } from '../../kit/index.ts';
import { gap } from '../../theme/index.ts';
import type { ShownDay } from './shown-day.ts';

/** Explains the marks that the day's times carry. */
export function Legend({ day, footnotes }: ShownDay): ReactElement | null {
  const { t, say, dotted, listed } = useWords();
  const used = new Set(
    [...day.bands, ...day.departures].flatMap(({ pattern }) => footnotes.get(pattern.id) ?? []),
  );
  const inOrder = [...new Set(footnotes.values())].filter((footnote) => used.has(footnote));
  const doubtful = day.departures.some(({ mayNotRun }) => mayNotRun);
  if (used.size === 0 && !doubtful) return null;

  return (
    <Stack space="sm" style={styles.legend}>
      {inOrder.map(({ mark, pattern, via }) => {
        const stops = listed(via.map(({ name }) => say(name)));
        return (
          <Inline key={mark} accessible>
            <Tag tone="brand" label={mark} />
            <Caption>
              {dotted(
                say(pattern.name),
                t('common.towards', { place: say(pattern.headsign) }),
                stops && t('route.via', { stops }),
              )}
            </Caption>
          </Inline>
        );
      })}
      {doubtful && (
        <Inline accessible>
          <Icon glyph={TriangleAlert} size={18} colour="soon" />
          <Caption>{t('timetable.mayNotRunNote')}</Caption>
        </Inline>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ legend: { paddingHorizontal: gap.xs } });
