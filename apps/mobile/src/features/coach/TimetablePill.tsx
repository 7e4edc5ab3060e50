import { HOUR, MINUTE, type Instant } from '@lailo/transit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useMinute } from '../../hooks/useClock.ts';
import { useWords } from '../../i18n/useWords.ts';
import { Text, useEtaPillWidth } from '../../kit/index.ts';
import { corner, gap, themed } from '../../theme/index.ts';

interface TimetablePillProps {
  basis: string;
  departsAt: Instant;
}

/** Stands in for the ETA pill when no coach is tracked, and counts down the last hour. */
export function TimetablePill({ basis, departsAt }: TimetablePillProps): ReactElement {
  const { t } = useWords();
  const left = departsAt - useMinute();
  return (
    <View style={[useStyles().pill, { minWidth: useEtaPillWidth() }]}>
      {left >= 0 && left < HOUR && (
        <Text variant="tag">
          {left > 0 ? t('coach.leavesIn', { minutes: left / MINUTE }) : t('coach.leavesNow')}
        </Text>
      )}
      <Text variant="tag" colour="muted">
        {basis}
      </Text>
    </View>
  );
}

const useStyles = themed((palette) => ({
  pill: {
    minHeight: 38,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: gap.sm,
    paddingVertical: 2,
    borderRadius: corner.pill,
    backgroundColor: palette.well,
  },
}));
