import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../constants/theme.js';
import { useLayout } from '../hooks/useLayout.js';
import HeaderTabs from './frame/HeaderTabs.js';
import PresetStepper from './frame/PresetStepper.js';
import AppText from './ui/AppText.js';

/** Shows `title`, or without one the loaded preset, then `actions` and on wide layouts the tabs. */
export default function ScreenHeader({ title, actions }) {
  const { isWide } = useLayout();
  return (
    <View style={styles.header}>
      <View style={styles.leading}>
        {title ? (
          <AppText
            variant="title"
            accessibilityRole="header"
            numberOfLines={1}
            maxFontSizeMultiplier={1}
          >
            {title}
          </AppText>
        ) : (
          <PresetStepper />
        )}
      </View>
      {actions}
      {isWide && <HeaderTabs />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { height: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  leading: { flex: 1 },
});
