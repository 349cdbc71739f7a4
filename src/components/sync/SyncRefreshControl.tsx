import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useSyncNow } from '@/hooks/useSync';
import { useTheme } from '@/hooks/useTheme';

/** Pull-to-refresh. On Android a scroll view hands its own content and style to this element. */
export function SyncRefreshControl(injectedProps: Pick<RefreshControlProps, 'children' | 'style'>) {
  const { colors } = useTheme();
  const syncNow = useSyncNow();

  return (
    <RefreshControl
      refreshing={syncNow.isPending}
      onRefresh={() => syncNow.mutate()}
      tintColor={colors.textMuted}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surfaceRaised}
      {...injectedProps}
    />
  );
}
