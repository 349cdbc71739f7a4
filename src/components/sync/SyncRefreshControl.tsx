import { useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useSyncNow } from '@/hooks/useSync';
import { useTheme } from '@/hooks/useTheme';

/** Pull-to-refresh. On Android a scroll view hands its own content and style to this element. */
export function SyncRefreshControl(injectedProps: Pick<RefreshControlProps, 'children' | 'style'>) {
  const { colors } = useTheme();
  const syncNow = useSyncNow();
  // `syncNow.isPending` turns true a tick too late, after the native spinner has been stopped.
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh() {
    setIsRefreshing(true);
    syncNow.mutate(undefined, { onSettled: () => setIsRefreshing(false) });
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.textMuted}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surfaceRaised}
      {...injectedProps}
    />
  );
}
