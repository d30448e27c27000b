import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { StoresContext } from '../../hooks/contexts.js';
import { usePausableStores } from '../../hooks/usePausableStores.js';

/**
 * A navigator keeps visited screens mounted. This stops store changes from rendering a hidden one,
 * which would delay notes, and brings it up to date before its next frame.
 */
export default function ScreenStoresProvider({ children }) {
  const isFocused = useIsFocused();
  const { stores, setPaused } = usePausableStores();
  useLayoutEffect(() => setPaused(!isFocused), [setPaused, isFocused]);
  return <StoresContext value={stores}>{children}</StoresContext>;
}

/** The `screenLayout` of a navigator. */
export function renderScreenLayout({ children }) {
  return <ScreenStoresProvider>{children}</ScreenStoresProvider>;
}
