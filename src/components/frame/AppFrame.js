import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  NavigationIndependentTree,
} from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getLayout } from '../../domain/layout.js';
import { LayoutContext } from '../../hooks/contexts.js';
import { useKeepAwakeSetting } from '../../hooks/useKeepAwakeSetting.js';
import { useMeasuredSize } from '../../hooks/useMeasuredSize.js';
import { useServices } from '../../hooks/useServices.js';
import { useTheme } from '../../hooks/useTheme.js';
import NoticeToast from './NoticeToast.js';
import OverlayHost from './OverlayHost.js';

/** Measures the root view, then shows `children` with sheets and notices above them. */
export default function AppFrame({ children }) {
  const { host, splashScreen } = useServices();
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const [size, handleLayout] = useMeasuredSize();
  useKeepAwakeSetting();

  const layout = useMemo(
    () =>
      size &&
      getLayout({
        width: size.width - insets.left - insets.right,
        height: size.height - insets.top - insets.bottom,
      }),
    [size, insets]
  );
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, isDark]);

  const isMeasured = layout !== null;
  useEffect(() => {
    if (isMeasured) {
      splashScreen.hide();
    }
  }, [isMeasured, splashScreen]);

  return (
    <View
      testID="app-frame"
      style={[styles.frame, { backgroundColor: colors.background }]}
      onLayout={handleLayout}
    >
      {!host && <StatusBar style={isDark ? 'light' : 'dark'} />}
      {isMeasured && (
        <LayoutContext value={layout}>
          <NavigationIndependentTree>
            <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
              <OverlayHost>{children}</OverlayHost>
              <NoticeToast />
            </NavigationContainer>
          </NavigationIndependentTree>
        </LayoutContext>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
});
