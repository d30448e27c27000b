import { useLayout } from '../../hooks/useLayout.js';
import BottomTabs from './BottomTabs.js';

/** Everything that stays mounted below the screens. */
export default function TabBar({ state, navigation }) {
  const { isWide } = useLayout();
  const routeName = state.routes[state.index].name;
  return <>{!isWide && <BottomTabs routeName={routeName} onSelect={navigation.navigate} />}</>;
}
