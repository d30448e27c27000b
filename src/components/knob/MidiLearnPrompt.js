import { useAppStore } from '../../hooks/useAppStore.js';
import MidiLearnSheet from './MidiLearnSheet.js';

/** Shows the MIDI Learn sheet after a long press on any knob. Mount it once. */
export default function MidiLearnPrompt() {
  const learn = useAppStore('midi', (state) => state.learn);
  return learn && <MidiLearnSheet learn={learn} />;
}
