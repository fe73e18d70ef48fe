import { useState, type ReactNode } from 'react';
import { RefreshControl } from 'react-native';
import { colors } from '../../theme/tokens';

/** For a scroll view's `refreshControl`, which passes it a style and children of its own. */
export function PullToRefresh({
  refresh,
  ...fromScrollView
}: {
  refresh(): Promise<void>;
}): ReactNode {
  const [pulled, setPulled] = useState(false);
  return (
    <RefreshControl
      {...fromScrollView}
      refreshing={pulled}
      tintColor={colors.primary}
      colors={[colors.primary]}
      onRefresh={() => {
        setPulled(true);
        void refresh().finally(() => setPulled(false));
      }}
    />
  );
}
