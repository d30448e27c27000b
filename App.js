import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import AppFrame from './src/components/frame/AppFrame.js';
import AppProviders from './src/components/frame/AppProviders.js';
import ErrorBoundary from './src/components/frame/ErrorBoundary.js';
import MidiLearnPrompt from './src/components/knob/MidiLearnPrompt.js';
import PresetDialogs from './src/components/presets/PresetDialogs.js';
import UnlockSheet from './src/components/UnlockSheet.js';
import { ServicesContext } from './src/hooks/contexts.js';
import RootTabs from './src/screens/RootTabs.js';

/** One root of the app. All state belongs to the root, so several can share a runtime. */
export default function App({ services }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <ErrorBoundary>
            <AppProviders>
              <AppFrame>
                <RootTabs />
                <PresetDialogs />
                <UnlockSheet />
                <MidiLearnPrompt />
              </AppFrame>
            </AppProviders>
          </ErrorBoundary>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
