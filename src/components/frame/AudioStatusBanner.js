import Pause from 'lucide-react-native/icons/pause';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useStores } from '../../hooks/useStores.js';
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

export default function AudioStatusBanner() {
  const banner = BANNERS_BY_STATUS[useAppStore('audio', (state) => state.status)];
  const { startAudio } = useStores().audio.getState();
  return banner ? <Banner {...banner} onAction={startAudio} /> : null;
}
