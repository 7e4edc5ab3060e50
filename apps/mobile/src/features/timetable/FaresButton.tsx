import type { Pattern, Route } from '@lailo/transit';
import { nearestEnds } from '@lailo/transit/coach';
import Ticket from 'lucide-react-native/icons/ticket';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useWords } from '../../i18n/useWords.ts';
import { HeaderChip } from '../../kit/index.ts';
import { gap } from '../../theme/index.ts';
import { FaresSheet } from './FaresSheet.tsx';
import { useFareTables } from './useCoachData.ts';

interface FaresButtonProps {
  route: Route;
  pattern: Pattern;
  boardOrder: number;
  alightOrder?: number | undefined;
}

/** For a header. It is there only if the route has fares. */
export function FaresButton({
  route,
  pattern,
  boardOrder,
  alightOrder,
}: FaresButtonProps): ReactElement | null {
  const { t } = useWords();
  const [open, setOpen] = useState(false);
  const tables = useFareTables(route, pattern);
  const ends = nearestEnds(pattern.calls, boardOrder, alightOrder);
  if (tables.length === 0 || !ends) return null;
  return (
    <>
      <HeaderChip
        glyph={Ticket}
        label={t('timetable.fares')}
        onPress={() => setOpen(true)}
        style={styles.chip}
      />
      {open && (
        <FaresSheet
          route={route}
          calls={pattern.calls}
          tables={tables}
          initialEnds={ends}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ chip: { marginLeft: gap.sm, marginRight: gap.md } });
