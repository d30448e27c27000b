import { useLayout } from '../../hooks/useLayout.js';
import KeyboardDock from '../keyboard/KeyboardDock.js';
import BottomTabs from './BottomTabs.js';

/** The navigator's tab bar slot: everything that stays mounted below the screens. */
export default function TabBar({ state, navigation }) {
  const { isWide } = useLayout();
  const routeName = state.routes[state.index].name;
  return (
    <>
      <KeyboardDock routeName={routeName} />
      {!isWide && <BottomTabs routeName={routeName} onSelect={navigation.navigate} />}
    </>
  );
}
