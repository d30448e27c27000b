import { useNavigation, useRoute } from '@react-navigation/native';
import { useLayout } from '../../hooks/useLayout.js';
import SegmentedControl from '../ui/SegmentedControl.js';
import { TABS } from './tabs.js';

// On a narrower layout only the selected tab keeps its text, to leave room for the preset's name.
const ALL_LABELS_MIN_WIDTH = 730;

export default function HeaderTabs() {
  const navigation = useNavigation();
  const route = useRoute();
  const hasAllLabels = useLayout().width >= ALL_LABELS_MIN_WIDTH;
  const options = TABS.map(({ name, icon }) => ({
    value: name,
    icon,
    label: hasAllLabels || name === route.name ? name : undefined,
    accessibilityLabel: name,
  }));
  return (
    <SegmentedControl
      role="tab"
      label="Screens"
      options={options}
      value={route.name}
      onChange={(name) => navigation.navigate(name)}
    />
  );
}
