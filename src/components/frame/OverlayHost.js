import { StyleSheet, View } from 'react-native';
import { useAppStore } from '../../hooks/useAppStore.js';

/** Draws every open Overlay above `children`. Screen readers reach only the top layer. */
export default function OverlayHost({ children }) {
  const overlays = [...useAppStore('overlay', (state) => state.elementsById)];
  return (
    <>
      {/* Without `collapsable`, hiding the view would re-parent its children and cancel touches. */}
      <View collapsable={false} aria-hidden={overlays.length > 0} style={styles.content}>
        {children}
      </View>
      {overlays.map(([id, element], index) => (
        <View key={id} aria-hidden={index < overlays.length - 1} style={StyleSheet.absoluteFill}>
          {element}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
