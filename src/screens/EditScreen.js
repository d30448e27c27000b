import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import CompareBadge from '../components/edit/CompareBadge.js';
import HistoryActions from '../components/edit/HistoryActions.js';
import PanelTabBar from '../components/edit/PanelTabBar.js';
import VariationActions from '../components/edit/VariationActions.js';
import { renderScreenLayout } from '../components/frame/ScreenStoresProvider.js';
import OctaveButtons from '../components/keyboard/OctaveButtons.js';
import ScreenHeader from '../components/ScreenHeader.js';
import { CONTROL_HEIGHT, SPACING } from '../constants/theme.js';
import { useLayout } from '../hooks/useLayout.js';
import { useMeasuredSize } from '../hooks/useMeasuredSize.js';
import { PanelSizeContext } from '../hooks/usePanelLayout.js';
import { useStores } from '../hooks/useStores.js';
import EffectsPanel from './edit/EffectsPanel.js';
import EnvelopesPanel from './edit/EnvelopesPanel.js';
import FilterPanel from './edit/FilterPanel.js';
import LfoPanel from './edit/LfoPanel.js';
import SourcePanel from './edit/SourcePanel.js';

const Tab = createBottomTabNavigator();
const SCREEN_OPTIONS = { headerShown: false, tabBarPosition: 'top' };

// Until the first layout, a panel is taken to have this share of the root view's height.
const ESTIMATED_HEIGHT_RATIO = 0.48;

const renderTabBar = (tabBarProps) => <PanelTabBar {...tabBarProps} />;

export default function EditScreen() {
  const { width, height, gap, gutter, isWide } = useLayout();
  const [navigatorSize, handleLayout] = useMeasuredSize();
  const { endCompare } = useStores().patch.getState();

  // No other screen shows that Compare is on, so leaving this one ends it.
  useFocusEffect(useCallback(() => endCompare, [endCompare]));

  const panelSize = useMemo(
    () =>
      navigatorSize
        ? { width: navigatorSize.width, height: navigatorSize.height - CONTROL_HEIGHT - gap }
        : { width: width - 2 * gutter, height: height * ESTIMATED_HEIGHT_RATIO },
    [navigatorSize, width, height, gap, gutter]
  );

  return (
    <View style={[styles.fill, { gap }]}>
      <ScreenHeader actions={<HistoryActions />} />
      <View style={styles.fill} onLayout={handleLayout}>
        <PanelSizeContext value={panelSize}>
          <Tab.Navigator
            tabBar={renderTabBar}
            screenLayout={renderScreenLayout}
            backBehavior="none"
            screenOptions={SCREEN_OPTIONS}
          >
            <Tab.Screen name="Source" component={SourcePanel} />
            <Tab.Screen name="Filter" component={FilterPanel} />
            <Tab.Screen name="Envelopes" component={EnvelopesPanel} />
            <Tab.Screen name="LFO" component={LfoPanel} />
            <Tab.Screen name="FX" component={EffectsPanel} />
          </Tab.Navigator>
        </PanelSizeContext>
        <CompareBadge height={panelSize.height} />
      </View>
      {!isWide && (
        <View style={styles.keyboardBar}>
          <OctaveButtons />
          <VariationActions />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  keyboardBar: { flexDirection: 'row', gap: SPACING.sm },
});
