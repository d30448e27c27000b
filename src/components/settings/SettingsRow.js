import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useTheme } from '../../hooks/useTheme.js';
import AppText from '../ui/AppText.js';
import Touchable from '../ui/Touchable.js';
import IconBadge from './IconBadge.js';

// A larger title would break inside a word beside a two-segment control on a small phone.
const MAX_TITLE_FONT_SCALE = 1.3;

/**
 * An icon in the theme colour `tone`, a title over a subtitle, and `children` as the trailing
 * control. `footer` spans the row below them. With `onPress` the whole row is a button that shows
 * `value` and a chevron.
 */
export default function SettingsRow({
  icon,
  tone = 'accent',
  isBusy,
  title,
  subtitle,
  subtitleTone,
  value,
  onPress,
  footer,
  children,
}) {
  const { colors } = useTheme();
  const content = (
    <>
      <IconBadge icon={icon} tone={tone} isBusy={isBusy} />
      <View style={styles.text}>
        <AppText
          variant="bodyStrong"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        >
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" tone={subtitleTone} accessibilityLiveRegion="polite">
            {subtitle}
          </AppText>
        )}
      </View>
      {Boolean(value) && <AppText tone="muted">{value}</AppText>}
      {children}
    </>
  );

  return (
    <View style={[styles.row, { borderColor: colors.border }]}>
      {onPress ? (
        <Touchable
          label={value ? `${title}, ${value}` : title}
          accessibilityHint={subtitle}
          hitSlop={0}
          onPress={onPress}
          style={styles.line}
        >
          {content}
          <ChevronRight size={18} color={colors.muted} />
        </Touchable>
      ) : (
        <View style={styles.line}>{content}</View>
      )}
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { borderTopWidth: 1 },
  line: {
    minHeight: 52,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  text: { flex: 1 },
  footer: {
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.md,
    flexDirection: 'row',
    gap: SPACING.sm,
  },
});
