import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../constants/theme.js';
import { useEntranceStyle } from '../../hooks/useEntranceStyle.js';
import { useTheme } from '../../hooks/useTheme.js';
import AppText from '../ui/AppText.js';
import Button from '../ui/Button.js';
import IconButton from '../ui/IconButton.js';

/** A floating message. `anchorStyle` positions the area in which it is centred. */
export default function Banner({
  icon: Icon,
  tone,
  message,
  actionLabel,
  onAction,
  onDismiss,
  anchorStyle,
}) {
  const { colors } = useTheme();
  const entranceStyle = useEntranceStyle(-SPACING.sm);
  return (
    <View style={[styles.anchor, anchorStyle]}>
      <Animated.View
        style={[
          styles.banner,
          { backgroundColor: colors.surface, borderColor: colors[tone] },
          entranceStyle,
        ]}
      >
        <View>
          <Icon size={18} color={colors[tone]} />
        </View>
        <AppText accessibilityRole="alert" style={styles.message}>
          {message}
        </AppText>
        {onAction && <Button label={actionLabel} variant="primary" onPress={onAction} />}
        {onDismiss && <IconButton icon={X} iconSize={16} label="Dismiss" onPress={onDismiss} />}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    left: 0,
    right: 0,
    paddingHorizontal: SPACING.md,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  banner: {
    width: '100%',
    maxWidth: 440,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 6,
    paddingLeft: SPACING.md,
    paddingRight: 6,
    borderWidth: 1,
    borderRadius: RADII.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.28)',
  },
  message: { flex: 1, fontSize: 14, lineHeight: 20 },
});
