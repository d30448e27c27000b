import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { renderScreenLayout } from '../components/frame/PausableScreen.js';
import TabBar from '../components/frame/TabBar.js';
import { SPACING } from '../constants/theme.js';
import { useLayout } from '../hooks/useLayout.js';
import EditScreen from './EditScreen.js';
import PlayScreen from './PlayScreen.js';
import PresetsScreen from './PresetsScreen.js';
import SettingsScreen from './SettingsScreen.js';

const Tab = createBottomTabNavigator();

const renderTabBar = (tabBarProps) => <TabBar {...tabBarProps} />;

export default function RootTabs() {
  const { gap, gutter, isWide, isTablet } = useLayout();
  const insets = useSafeAreaInsets();
  const safeAreaStyle = {
    paddingTop: insets.top + (isTablet ? SPACING.sm : SPACING.xs),
    paddingLeft: insets.left,
    paddingRight: insets.right,
    // The bottom tabs extend their own background below the safe area.
    paddingBottom: isWide ? insets.bottom : 0,
  };

  return (
    <View style={[styles.container, safeAreaStyle]}>
      <Tab.Navigator
        tabBar={renderTabBar}
        screenLayout={renderScreenLayout}
        screenOptions={{
          headerShown: false,
          sceneStyle: { paddingHorizontal: gutter, paddingBottom: gap },
        }}
      >
        <Tab.Screen name="Play" component={PlayScreen} />
        <Tab.Screen name="Edit" component={EditScreen} />
        <Tab.Screen name="Presets" component={PresetsScreen} />
        <Tab.Screen name="Settings" component={SettingsScreen} />
      </Tab.Navigator>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
