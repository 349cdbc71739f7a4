import { PortalProvider } from '@gorhom/portal';
import {
  createContext,
  useContext,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';

/** The ids of the open overlays, lowest first. */
type OverlayStack = [ids: string[], setIds: Dispatch<SetStateAction<string[]>>];

const OverlayStackContext = createContext<OverlayStack>([[], () => {}]);

/**
 * Draws the overlays of one navigator screen above it. Each screen has its own host, because iOS
 * presents a modal route above every view of the root.
 */
export function OverlayHost({ children }: { children: ReactNode }) {
  const [overlayIds, setOverlayIds] = useState<string[]>([]);

  return (
    <OverlayStackContext value={[overlayIds, setOverlayIds]}>
      <PortalProvider>
        <View aria-hidden={overlayIds.length > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </PortalProvider>
    </OverlayStackContext>
  );
}

/** Registers an overlay with its host while mounted. Returns false while another covers it. */
export function useIsTopOverlay(): boolean {
  const id = useId();
  const [overlayIds, setOverlayIds] = useContext(OverlayStackContext);

  useEffect(() => {
    setOverlayIds((ids) => [...ids, id]);
    return () => setOverlayIds((ids) => ids.filter((otherId) => otherId !== id));
  }, [id, setOverlayIds]);

  return overlayIds.at(-1) === id;
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
