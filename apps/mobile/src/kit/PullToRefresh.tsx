import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { usePalette } from '../theme/index.ts';

interface PullToRefreshProps extends Partial<RefreshControlProps> {
  refresh(): Promise<unknown>;
}

/** For a list's `refreshControl`. It spins for a pull, but not for a timed refresh. */
export function PullToRefresh({ refresh, ...fromList }: PullToRefreshProps): ReactElement {
  const { brand, card } = usePalette();
  const [refreshing, setRefreshing] = useState(false);
  return (
    <RefreshControl
      {...fromList}
      refreshing={refreshing}
      tintColor={brand}
      colors={[brand]}
      progressBackgroundColor={card}
      onRefresh={() => {
        setRefreshing(true);
        void refresh().finally(() => setRefreshing(false));
      }}
    />
  );
}
