import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BOTTOM_TABS_HEIGHT } from '../../domain/layout.js';
import { useTheme } from '../../hooks/useTheme.js';
import AppText from '../ui/AppText.js';
import Touchable from '../ui/Touchable.js';
import { TABS } from './tabs.js';

function BottomTabs({ routeName, onSelect }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      accessibilityRole="tablist"
      accessibilityLabel="Screens"
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          backgroundColor: colors.surface,
          borderColor: colors.border,
        },
      ]}
    >
      {TABS.map(({ name, icon: Icon }) => {
        const tone = name === routeName ? 'accent' : 'muted';
        return (
          <Touchable
            key={name}
            role="tab"
            label={name}
            isSelected={name === routeName}
            hitSlop={0}
            onPress={() => onSelect(name)}
            style={styles.tab}
          >
            <Icon size={22} color={colors[tone]} />
            <AppText variant="button" tone={tone} style={styles.label}>
              {name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

export default memo(BottomTabs);

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: {
    flex: 1,
    height: BOTTOM_TABS_HEIGHT,
    paddingTop: 3,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { fontSize: 11, lineHeight: 17 },
});
