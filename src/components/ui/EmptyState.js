import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useTheme } from '../../hooks/useTheme.js';
import AppText from './AppText.js';
import Button from './Button.js';

const BADGE_SIZE = 48;

export default function EmptyState({ icon: Icon, title, message, actionLabel, onAction, style }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.container, style]}>
      {Icon && (
        <View style={[styles.badge, { backgroundColor: colors.selected }]}>
          <Icon size={22} color={colors.accent} />
        </View>
      )}
      <AppText variant="bodyStrong" style={styles.text}>
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText variant="caption" style={styles.text}>
          {message}
        </AppText>
      )}
      {onAction && (
        <Button label={actionLabel} variant="primary" onPress={onAction} style={styles.action} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    padding: SPACING.lg,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    marginBottom: SPACING.xs,
    borderRadius: BADGE_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { maxWidth: 320, textAlign: 'center' },
  action: { marginTop: SPACING.sm },
});
