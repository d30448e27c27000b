import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { StoresContext } from '../../hooks/contexts.js';
import { useMeasuredSize } from '../../hooks/useMeasuredSize.js';
import { usePausableStores } from '../../hooks/usePausableStores.js';

/**
 * A navigator keeps visited screens mounted, and their renders would delay notes. While this screen
 * is hidden it gets no store updates, and keeps its size when the keyboard below it changes height.
 * It is up to date again before its next frame.
 */
export default function PausableScreen({ children }) {
  const isFocused = useIsFocused();
  const [size, handleLayout] = useMeasuredSize();
  const { stores, setPaused } = usePausableStores();
  useLayoutEffect(() => setPaused(!isFocused), [setPaused, isFocused]);

  return (
    <View collapsable={false} style={[styles.fill, !isFocused && styles.clip]}>
      <View style={isFocused || !size ? styles.fill : size} onLayout={handleLayout}>
        <StoresContext value={stores}>{children}</StoresContext>
      </View>
    </View>
  );
}

/** The `screenLayout` of a navigator. */
export function renderScreenLayout({ children }) {
  return <PausableScreen>{children}</PausableScreen>;
}

const styles = StyleSheet.create({
  // After a rotation, the size that a hidden screen keeps can exceed the navigator's.
  clip: { overflow: 'hidden' },
  fill: { flex: 1 },
});
