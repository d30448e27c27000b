import { ActivityIndicator, StyleSheet } from 'react-native';
import { CONTROL_HEIGHT, FONTS, RADII, SPACING } from '../../constants/theme.js';
import { useTheme } from '../../hooks/useTheme.js';
import AppText from './AppText.js';
import Touchable from './Touchable.js';

const ICON_SIZE = 16;
const LARGE_HEIGHT = 46;

const VARIANT_TOKENS = {
  default: { fill: 'raised', tone: 'text' },
  selected: { fill: 'selected', tone: 'accent' },
  primary: { fill: 'accent', tone: 'onAccent' },
  danger: { fill: 'raised', tone: 'danger' },
  plain: { fill: null, tone: 'accent' },
};

export default function Button({
  label,
  accessibilityLabel = label,
  variant = 'default',
  icon: Icon,
  trailingIcon: TrailingIcon,
  isSelected,
  isDisabled = false,
  isBusy = false,
  isLarge = false,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const { fill, tone } = VARIANT_TOKENS[isSelected ? 'selected' : variant];
  return (
    <Touchable
      label={accessibilityLabel}
      isSelected={isSelected}
      isDisabled={isDisabled || isBusy}
      isBusy={isBusy}
      style={[styles.button, isLarge && styles.large, { backgroundColor: colors[fill] }, style]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator size="small" color={colors[tone]} />}
      {Icon && !isBusy && <Icon size={ICON_SIZE} color={colors[tone]} />}
      <AppText
        variant="button"
        tone={tone}
        numberOfLines={1}
        style={[
          styles.label,
          isLarge && styles.largeLabel,
          variant === 'primary' && styles.primaryLabel,
        ]}
      >
        {label}
      </AppText>
      {TrailingIcon && <TrailingIcon size={ICON_SIZE} color={colors[tone]} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    minWidth: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  large: { minHeight: LARGE_HEIGHT },
  label: { flexShrink: 1 },
  largeLabel: { fontSize: 14 },
  primaryLabel: { fontFamily: FONTS.semibold },
});
