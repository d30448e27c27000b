import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { FONTS, MIN_TOUCH_SIZE, RADII, SPACING } from '../../constants/theme.js';
import { useAllowsFontScaling } from '../../hooks/useAllowsFontScaling.js';
import { useTheme } from '../../hooks/useTheme.js';
import AppText from './AppText.js';

/** `error` replaces `hint` below the field. Other props go to the TextInput. */
export default function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  icon: Icon,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const { colors, isDark } = useTheme();
  const allowsFontScaling = useAllowsFontScaling();
  const [isFocused, setIsFocused] = useState(false);
  const idleBorderColor = isFocused ? colors.accent : colors.border;
  const borderColor = error ? colors.danger : idleBorderColor;

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <AppText variant="label" aria-hidden>
          {label}
        </AppText>
      )}
      <View style={[styles.box, { backgroundColor: colors.display, borderColor }]}>
        {Icon && <Icon size={18} color={colors.muted} />}
        <TextInput
          accessibilityLabel={label}
          allowFontScaling={allowsFontScaling}
          autoCorrect={false}
          disableFullscreenUI
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={1.4}
          placeholderTextColor={colors.muted}
          selectionColor={colors.accent}
          style={[styles.input, { color: colors.text }]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
      {Boolean(error || hint) && (
        <AppText
          variant="caption"
          tone={error ? 'danger' : 'muted'}
          accessibilityRole={error ? 'alert' : undefined}
          accessibilityLiveRegion="polite"
        >
          {error || hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  box: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADII.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingTop: 2,
    paddingBottom: 0,
    paddingHorizontal: 0,
    fontFamily: FONTS.regular,
    fontSize: 16,
    // The box's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
