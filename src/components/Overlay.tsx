/**
 * Overlays render in a host at the root instead of in a native `Modal`, because iOS cannot present
 * a view controller (another sheet, the share sheet) while one is being dismissed.
 */
import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';

/** In stacking order. */
type LayerMap = ReadonlyMap<string, ReactNode>;

const SetLayersContext = createContext<Dispatch<SetStateAction<LayerMap>>>(() => {
  throw new Error('Overlay must be rendered inside an OverlayHost');
});

export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const [layers, setLayers] = useState<LayerMap>(new Map());
  return (
    <SetLayersContext value={setLayers}>
      <View aria-hidden={layers.size > 0} collapsable={false} style={styles.fill}>
        {children}
      </View>
      {Array.from(layers, ([layerId, content], index) => (
        <View
          key={layerId}
          aria-hidden={index < layers.size - 1}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          {content}
        </View>
      ))}
    </SetLayersContext>
  );
}

export interface OverlayProps {
  /** The accessible name of the dialog. */
  label: string;
  /** Called for Escape, Android's Back and the screen reader's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

/** A modal layer over the whole app, shown while mounted. */
export function Overlay({ label, onClose, children }: OverlayProps): ReactNode {
  const setLayers = use(SetLayersContext);
  const layerId = useId();

  useLayoutEffect(() => {
    const content = (
      <View role="dialog" aria-label={label} onAccessibilityEscape={onClose} style={styles.fill}>
        {children}
      </View>
    );
    setLayers((layers) => new Map(layers).set(layerId, content));
  }, [setLayers, layerId, label, onClose, children]);

  useLayoutEffect(
    () => () => setLayers((layers) => new Map([...layers].filter(([id]) => id !== layerId))),
    [setLayers, layerId],
  );

  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', handleBackPress);
    return () => subscription.remove();
  }, []);

  return null;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
