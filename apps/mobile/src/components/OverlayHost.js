import { createContext, useContext, useId, useLayoutEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const OverlayHostContext = createContext(null);

/**
 * Draws sheets and dialogs above the navigator and hides it from screen readers meanwhile.
 * Native modals are avoided: iOS drops one that opens while another closes, and they would show
 * above the app lock.
 */
export function OverlayHost({ children }) {
  const [elementsById, setElementsById] = useState({});
  const host = useMemo(
    () => ({
      setElement: (id, element) => setElementsById(current => ({ ...current, [id]: element })),
      removeElement: id =>
        setElementsById(({ [id]: removedElement, ...otherElements }) => otherElements),
    }),
    []
  );
  const entries = Object.entries(elementsById);

  return (
    <OverlayHostContext value={host}>
      <View style={styles.content} collapsable={false} aria-hidden={entries.length > 0}>
        {children}
      </View>
      {entries.map(([id, element], index) => (
        <View
          key={id}
          style={StyleSheet.absoluteFill}
          collapsable={false}
          aria-hidden={index < entries.length - 1}
        >
          {element}
        </View>
      ))}
    </OverlayHostContext>
  );
}

/** Renders `children` in the OverlayHost for as long as it is mounted. */
export function Portal({ children }) {
  const host = useContext(OverlayHostContext);
  const id = useId();
  useLayoutEffect(() => host.setElement(id, children), [host, id, children]);
  useLayoutEffect(() => () => host.removeElement(id), [host, id]);
  return null;
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
