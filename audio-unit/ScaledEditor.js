import { StyleSheet, View } from 'react-native';

import App from '../App.js';
import { getFittingScale } from '../src/domain/layout.js';
import { useMeasuredSize } from '../src/hooks/useMeasuredSize.js';

function getContentStyle(size) {
  const scale = getFittingScale(size);
  return {
    width: size.width / scale,
    height: size.height / scale,
    transform: [{ scale }],
    transformOrigin: 'top left',
  };
}

/** The app, scaled down when the host's view is smaller than the smallest layout. */
export default function ScaledEditor({ services }) {
  const [size, handleLayout] = useMeasuredSize();
  return (
    <View style={styles.view} onLayout={handleLayout}>
      <View style={size ? [styles.content, getContentStyle(size)] : StyleSheet.absoluteFill}>
        <App services={services} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, overflow: 'hidden' },
  content: { position: 'absolute' },
});
