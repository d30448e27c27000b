import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import Save from 'lucide-react-native/icons/save';
import { StyleSheet, View } from 'react-native';
import { MAX_USER_PRESET_COUNT } from '../constants/presetLimits.js';
import { RADII, SPACING, withOpacity } from '../constants/theme.js';
import { formatCount } from '../domain/formatCount.js';
import { useAppStore } from '../hooks/useAppStore.js';
import { useServices } from '../hooks/useServices.js';
import { useTheme } from '../hooks/useTheme.js';
import { selectIsRequestInProgress } from '../stores/entitlementStore.js';
import SheetMessage from './presets/SheetMessage.js';
import FactList from './settings/FactList.js';
import { PURCHASE_MESSAGES } from './settings/purchaseMessages.js';
import AppText from './ui/AppText.js';
import Button from './ui/Button.js';
import Sheet from './ui/Sheet.js';

const BENEFITS = [
  {
    icon: Save,
    tone: 'accent',
    title: 'Keep the sounds you make',
    text: `Save, duplicate and import up to ${formatCount(MAX_USER_PRESET_COUNT, 'sound')}.`,
  },
  {
    icon: MonitorSmartphone,
    tone: 'signal',
    title: 'Pay once',
    text: 'Covers iPhone, iPad, Mac and the plug-in.',
  },
  {
    icon: AudioWaveform,
    tone: 'modulation',
    title: 'Playing stays free',
    text: 'So do editing, export and every factory sound.',
  },
];

export default function UnlockSheet() {
  const { host } = useServices();
  const { colors } = useTheme();
  const entitlement = useAppStore('entitlement', (state) => state);
  const { isSheetOpen, status, price, closeSheet, purchase, restorePurchase } = entitlement;
  const isBusy = selectIsRequestInProgress(entitlement);
  const message = PURCHASE_MESSAGES[status];

  if (host) {
    return (
      <Sheet
        isVisible={isSheetOpen}
        title="Unlock Siang"
        onClose={closeSheet}
        footer={<Button isLarge label="OK" onPress={closeSheet} />}
      >
        <SheetMessage icon={Save} tone="accent">
          Open the Siang app to unlock saving. Your edits stay in this project.
        </SheetMessage>
      </Sheet>
    );
  }

  const purchaseButtons = (
    <>
      <Button
        isLarge
        label="Restore"
        accessibilityLabel="Restore purchase"
        isBusy={status === 'restoring'}
        isDisabled={isBusy}
        onPress={restorePurchase}
      />
      <Button
        isLarge
        variant="primary"
        label={price ? `Unlock for ${price}` : 'Unlock'}
        isBusy={status === 'purchasing'}
        isDisabled={isBusy}
        onPress={purchase}
      />
    </>
  );

  return (
    <Sheet
      isVisible={isSheetOpen}
      title="Unlock Siang"
      onClose={closeSheet}
      footer={purchaseButtons}
    >
      {message && (
        <View style={[styles.message, { backgroundColor: withOpacity(colors[message.tone], 0.1) }]}>
          <AppText role="alert" variant="button" tone={message.tone}>
            {message.text}
          </AppText>
        </View>
      )}
      <FactList facts={BENEFITS} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  message: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
  },
});
