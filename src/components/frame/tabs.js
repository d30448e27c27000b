import ListMusic from 'lucide-react-native/icons/list-music';
import Piano from 'lucide-react-native/icons/piano';
import Settings from 'lucide-react-native/icons/settings';
import SlidersVertical from 'lucide-react-native/icons/sliders-vertical';

export const TABS = [
  { name: 'Play', icon: Piano },
  { name: 'Edit', icon: SlidersVertical },
  { name: 'Presets', icon: ListMusic },
  { name: 'Settings', icon: Settings },
];
