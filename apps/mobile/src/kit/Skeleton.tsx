import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useWords } from '../i18n/useWords.ts';
import { corner, gap, themed } from '../theme/index.ts';
import { Card } from './Card.tsx';
import { Inline, Stack } from './Stack.tsx';

/** Holds the place of rows that are coming from the relay. */
export function SkeletonRows({ count = 4 }: { count?: number }): ReactElement {
  const styles = useStyles();
  return (
    <Card accessible role="progressbar" aria-label={useWords().t('common.loading')}>
      {Array.from({ length: count }, (_, index) => (
        <Inline key={index} space="md" style={styles.row}>
          <View style={[styles.blank, styles.block]} />
          <Stack grow space="sm">
            <View style={[styles.blank, styles.title]} />
            <View style={[styles.blank, styles.caption]} />
          </Stack>
          <View style={[styles.blank, styles.block]} />
        </Inline>
      ))}
    </Card>
  );
}

const useStyles = themed((palette) => ({
  row: { paddingHorizontal: gap.md, paddingVertical: gap.lg },
  blank: { borderRadius: corner.badge, backgroundColor: palette.well },
  block: { width: 54, height: 30 },
  title: { width: '70%', height: 14 },
  caption: { width: '40%', height: 10 },
}));
