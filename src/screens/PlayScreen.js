import ScreenHeader from '../components/ScreenHeader.js';

export default function PlayScreen() {
  return <ScreenHeader title="Play" />;
}
