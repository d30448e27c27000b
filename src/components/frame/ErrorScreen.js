import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import { ScrollView, StyleSheet, useColorScheme } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { getTheme, SPACING } from '../../constants/theme.js';
import { ThemeContext } from '../../hooks/contexts.js';
import { useServices } from '../../hooks/useServices.js';
import AppText from '../ui/AppText.js';
import EmptyState from '../ui/EmptyState.js';

/** Uses no store, since a store may be what failed. */
export default function ErrorScreen({ error, onRestart }) {
  const { splashScreen } = useServices();
  const theme = getTheme(null, useColorScheme());

  useEffect(() => {
    splashScreen.hide();
  }, [splashScreen]);

  return (
    <ThemeContext value={theme}>
      <SafeAreaView style={[styles.screen, { backgroundColor: theme.colors.background }]}>
        <ScrollView contentContainerStyle={styles.content}>
          <EmptyState
            icon={TriangleAlert}
            title="Something went wrong"
            message="Your saved sounds are safe. Restart Siang to carry on playing."
            actionLabel="Restart"
            onAction={onRestart}
          />
          <AppText variant="value" tone="muted" selectable style={styles.detail}>
            {String(error)}
          </AppText>
        </ScrollView>
      </SafeAreaView>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, padding: SPACING.xl },
  detail: { textAlign: 'center' },
});
