import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { colors } from '../../constants/theme';
import { useRefresh } from '../../hooks/useRefresh';

/** Spins only for the user's own pull: on iOS a spinner that starts by itself shifts the content. */
export function PullToRefresh(props: Partial<RefreshControlProps>): ReactElement {
  const refresh = useRefresh();
  const [isPulled, setIsPulled] = useState(false);

  async function handleRefresh(): Promise<void> {
    setIsPulled(true);
    await refresh();
    setIsPulled(false);
  }

  return (
    <RefreshControl
      {...props}
      refreshing={isPulled}
      onRefresh={handleRefresh}
      tintColor={colors.accentText}
    />
  );
}
