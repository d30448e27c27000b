import Pause from 'lucide-react-native/icons/pause';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { withOpacity } from '../../constants/theme.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useStores } from '../../hooks/useStores.js';
import { useTheme } from '../../hooks/useTheme.js';
import Banner from './Banner.js';

const BANNERS_BY_STATUS = {
  failed: {
    icon: VolumeX,
    tone: 'danger',
    message: 'Audio couldn’t start.',
    actionLabel: 'Retry',
  },
  interrupted: {
    icon: Pause,
    tone: 'accent',
    message: 'A call or another app paused the audio.',
    actionLabel: 'Resume',
  },
};

/** Dims its parent, the keys, and says why they are silent. */
export default function AudioStatusBanner() {
  const { colors } = useTheme();
  const banner = BANNERS_BY_STATUS[useAppStore('audio', (state) => state.status)];
  const { startAudio } = useStores().audio.getState();
  const anchorStyle = { top: 0, bottom: 0, backgroundColor: withOpacity(colors.background, 0.7) };
  return banner ? <Banner {...banner} onAction={startAudio} anchorStyle={anchorStyle} /> : null;
}
