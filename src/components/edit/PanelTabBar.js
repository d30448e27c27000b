import { StyleSheet, View } from 'react-native';
import { CONTROL_HEIGHT, SPACING } from '../../constants/theme.js';
import { useLayout } from '../../hooks/useLayout.js';
import SegmentedControl from '../ui/SegmentedControl.js';
import VariationActions from './VariationActions.js';

export default function PanelTabBar({ state, navigation }) {
  const { gap, isWide, isTablet } = useLayout();
  return (
    <View style={[styles.bar, { marginBottom: gap }]}>
      <SegmentedControl
        role="tab"
        label="Edit panels"
        options={state.routeNames.map((name) => ({ value: name, label: name }))}
        value={state.routeNames[state.index]}
        onChange={(name) => navigation.navigate(name)}
        isStretched
        style={[styles.tabs, isTablet && styles.tabletTabs]}
      />
      {isWide && <VariationActions />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: CONTROL_HEIGHT, flexDirection: 'row', gap: SPACING.sm },
  tabs: { flex: 1 },
  tabletTabs: { maxWidth: 560 },
});
