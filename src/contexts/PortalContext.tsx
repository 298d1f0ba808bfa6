import {
  createContext,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useRequiredContext } from './useRequiredContext';

type Layers = Map<string, ReactNode>;

const PortalContext = createContext<Dispatch<SetStateAction<Layers>> | null>(
  null,
);
PortalContext.displayName = 'PortalContext';

/**
 * Draws sheets and dialogs above the navigator. React Native's Modal is not
 * used because iOS cannot present a picker while a modal is being dismissed.
 */
export function PortalHost({ children }: PropsWithChildren): ReactNode {
  const [layers, setLayers] = useState<Layers>(new Map());
  return (
    <PortalContext value={setLayers}>
      {/* A change of aria-hidden on a flattened view detaches and reattaches its native children. */}
      <View
        collapsable={false}
        style={styles.content}
        aria-hidden={layers.size > 0}
      >
        {children}
      </View>
      {[...layers].map(([id, layer], index) => (
        <View
          key={id}
          collapsable={false}
          style={StyleSheet.absoluteFill}
          aria-hidden={index < layers.size - 1}
        >
          {layer}
        </View>
      ))}
    </PortalContext>
  );
}

/**
 * `children` render outside the navigator and one pass later, so the state of a
 * text field belongs inside them.
 */
export function Portal({ children }: PropsWithChildren): null {
  const id = useId();
  const setLayers = useRequiredContext(PortalContext);

  useLayoutEffect(() => {
    setLayers(layers => new Map(layers).set(id, children));
  }, [id, children, setLayers]);

  useLayoutEffect(() => {
    return () =>
      setLayers(layers => new Map([...layers].filter(([key]) => key !== id)));
  }, [id, setLayers]);

  return null;
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
