import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Cloud from 'lucide-react-native/icons/cloud';
import Receipt from 'lucide-react-native/icons/receipt';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sheet from '../ui/Sheet.js';
import FactList from './FactList.js';

const PRIVACY_FACTS = [
  {
    icon: ShieldCheck,
    tone: 'signal',
    title: 'Siang collects nothing',
    text: 'There is no account, no advertising and no analytics, and Siang never goes online.',
  },
  {
    icon: Smartphone,
    tone: 'accent',
    title: 'Your sounds stay with you',
    text: 'Sounds, settings and mappings are stored on this device and in its own backups.',
  },
  {
    icon: Cloud,
    tone: 'signal',
    title: 'Sync uses your folder',
    text: 'Siang writes your sounds to the folder you choose. Your cloud drive carries them from there.',
  },
  {
    icon: Bluetooth,
    tone: 'modulation',
    title: 'Bluetooth is only for MIDI',
    text: 'Some devices ask for location access to scan. Siang never reads your location.',
  },
  {
    icon: Receipt,
    tone: 'accent',
    title: 'The store handles payment',
    text: 'Siang learns only whether it is unlocked.',
  },
];

export default function PrivacySheet({ onClose }) {
  return (
    <Sheet title="Privacy" maxWidth={560} onClose={onClose}>
      <FactList facts={PRIVACY_FACTS} />
    </Sheet>
  );
}
