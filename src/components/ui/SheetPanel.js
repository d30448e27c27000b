import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SPACING } from '../../constants/theme.js';
import { useAndroidBack } from '../../hooks/useAndroidBack.js';
import { useEntranceStyle } from '../../hooks/useEntranceStyle.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useServices } from '../../hooks/useServices.js';
import { useSoftwareKeyboardHeight } from '../../hooks/useSoftwareKeyboardHeight.js';
import { useTheme } from '../../hooks/useTheme.js';
import AppText from './AppText.js';
import IconButton from './IconButton.js';
import SheetFooter from './SheetFooter.js';
import Touchable from './Touchable.js';

// Below this free height a title, a field and a row of buttons no longer fit above one another.
const STACKED_MIN_HEIGHT = 260;
const INLINE_MAX_WIDTH = 720;

/**
 * Returns how much of the root view to leave to the software keyboard. A plug-in's editor can be
 * lower than the keyboard and anywhere on the screen, so there a sheet only moves to the top.
 */
function useKeyboardInset(rootHeight) {
  const { host } = useServices();
  const keyboardHeight = useSoftwareKeyboardHeight();
  const spareHeight = Math.max(0, rootHeight - STACKED_MIN_HEIGHT);
  return host ? Math.min(keyboardHeight, spareHeight) : keyboardHeight;
}

/**
 * `onClose` runs on the close button, the backdrop, Android's Back and a screen reader's escape;
 * without it the sheet cannot be dismissed. The body scrolls unless `isScrollable` is false.
 */
export default function SheetPanel({
  title,
  onClose,
  footer,
  isScrollable = true,
  maxWidth = 440,
  children,
}) {
  const { colors } = useTheme();
  const { isWide, height } = useLayout();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardInset(height);
  const backdropStyle = useEntranceStyle(0);
  const panelStyle = useEntranceStyle(SPACING.xl);
  const isInline = isWide && keyboardHeight > 0 && height - keyboardHeight < STACKED_MIN_HEIGHT;
  const bottomInset = Math.max(keyboardHeight, insets.bottom);

  useAndroidBack(onClose);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <View
      testID="sheet-container"
      style={[
        styles.container,
        isWide && styles.centeredContainer,
        { paddingTop: insets.top + SPACING.sm },
        isWide && { paddingBottom: bottomInset + SPACING.sm },
      ]}
    >
      <Animated.View
        aria-hidden
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, backdropStyle]}
      >
        <Touchable
          role="none"
          focusable={false}
          hitSlop={0}
          style={styles.backdrop}
          onPress={onClose}
        />
      </Animated.View>
      <Animated.View
        role="dialog"
        aria-modal
        accessibilityLabel={title}
        onAccessibilityEscape={onClose}
        style={[
          styles.panel,
          { backgroundColor: colors.surface, borderColor: colors.border },
          isWide
            ? [styles.card, { maxWidth: isInline ? INLINE_MAX_WIDTH : maxWidth }]
            : [styles.bottomSheet, { paddingBottom: bottomInset + SPACING.lg }],
          isInline && styles.inlinePanel,
          panelStyle,
        ]}
      >
        {!isInline && (
          <View style={styles.titleRow}>
            <AppText
              variant="heading"
              accessibilityRole="header"
              numberOfLines={2}
              style={styles.title}
            >
              {title}
            </AppText>
            {onClose && <IconButton icon={X} label="Close" onPress={onClose} />}
          </View>
        )}
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            style={isInline ? styles.inlineBody : styles.body}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[isInline ? styles.inlineBody : styles.body, styles.content]}>
            {children}
          </View>
        )}
        {footer && <SheetFooter style={isInline && styles.inlineFooter}>{footer}</SheetFooter>}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end' },
  centeredContainer: {
    justifyContent: 'center',
    alignItems: 'center',
    paddingHorizontal: SPACING.lg,
  },
  backdrop: { flex: 1 },
  panel: { flexShrink: 1, paddingTop: SPACING.md, borderWidth: 1, gap: SPACING.md },
  card: { width: '100%', paddingBottom: SPACING.lg, borderRadius: RADII.sheet },
  bottomSheet: {
    marginHorizontal: -1,
    borderBottomWidth: 0,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  inlinePanel: { flexDirection: 'row', paddingTop: SPACING.sm, paddingBottom: SPACING.sm, gap: 0 },
  titleRow: {
    minHeight: 36,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
  },
  title: { flex: 1 },
  body: { flexGrow: 0, flexShrink: 1 },
  inlineBody: { flexGrow: 3, flexBasis: 0 },
  inlineFooter: { flexGrow: 2, flexBasis: 0, alignItems: 'center', paddingLeft: 0 },
  content: { paddingHorizontal: SPACING.lg, gap: SPACING.md },
});
