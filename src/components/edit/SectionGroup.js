import { StyleSheet, View } from 'react-native';
import { divideSize } from '../../domain/editLayout.js';
import { useLayout } from '../../hooks/useLayout.js';
import { PanelSizeContext, usePanelLayout } from '../../hooks/usePanelLayout.js';

/** Shares the panel equally between its `children` sections. It needs a `sectionDirection`. */
export default function SectionGroup({ children }) {
  const { gap } = useLayout();
  const { size, sectionDirection } = usePanelLayout();
  const sectionSize = divideSize(size, sectionDirection, children.length, gap);
  return (
    <View style={[styles.group, { flexDirection: sectionDirection, gap }]}>
      <PanelSizeContext value={sectionSize}>{children}</PanelSizeContext>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flex: 1 },
});
