import { useState } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import { getTheme } from '../../constants/theme.js';
import { StoresContext, ThemeContext } from '../../hooks/contexts.js';
import { useServices } from '../../hooks/useServices.js';
import { useStoreLifecycle } from '../../hooks/useStoreLifecycle.js';
import { createStores } from '../../stores/createStores.js';

/** Creates this root's stores. Nothing renders until the stored theme is known. */
export default function AppProviders({ children }) {
  const services = useServices();
  const [stores] = useState(() => createStores(services));
  const areStoresReady = useStoreLifecycle(stores);
  const themeName = useStore(stores.settings, (state) => state.theme);
  const colorScheme = useColorScheme();

  if (!areStoresReady) {
    return null;
  }
  return (
    <StoresContext value={stores}>
      <ThemeContext value={getTheme(themeName, colorScheme)}>{children}</ThemeContext>
    </StoresContext>
  );
}
