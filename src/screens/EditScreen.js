import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import HistoryActions from '../components/edit/HistoryActions.js';
import PanelArea from '../components/edit/PanelArea.js';
import PanelTabBar from '../components/edit/PanelTabBar.js';
import VariationActions from '../components/edit/VariationActions.js';
import { renderScreenLayout } from '../components/frame/PausableScreen.js';
import OctaveButtons from '../components/keyboard/OctaveButtons.js';
import ScreenHeader from '../components/ScreenHeader.js';
import { SPACING } from '../constants/theme.js';
import { useLayout } from '../hooks/useLayout.js';
import { useStores } from '../hooks/useStores.js';
import EffectsPanel from './edit/EffectsPanel.js';
import EnvelopesPanel from './edit/EnvelopesPanel.js';
import FilterPanel from './edit/FilterPanel.js';
import LfoPanel from './edit/LfoPanel.js';
import SourcePanel from './edit/SourcePanel.js';

const Tab = createBottomTabNavigator();
const SCREEN_OPTIONS = { headerShown: false, tabBarPosition: 'top' };

const renderTabBar = (tabBarProps) => <PanelTabBar {...tabBarProps} />;

export default function EditScreen() {
  const { gap, isWide } = useLayout();
  const { endCompare } = useStores().patch.getState();

  // No other screen shows that Compare is on, so leaving this one ends it.
  useFocusEffect(useCallback(() => endCompare, [endCompare]));

  return (
    <View style={[styles.fill, { gap }]}>
      <ScreenHeader actions={<HistoryActions />} />
      <PanelArea>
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
      </PanelArea>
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
