import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Lock from 'lucide-react-native/icons/lock';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useServices } from '../../hooks/useServices.js';
import { selectIsRequestInProgress } from '../../stores/entitlementStore.js';
import Button from '../ui/Button.js';
import { PURCHASE_MESSAGES } from './purchaseMessages.js';
import SettingsRow from './SettingsRow.js';
import SettingsSection from './SettingsSection.js';

export default function PurchaseSection() {
  const { entitlements, host } = useServices();
  const entitlement = useAppStore('entitlement', (state) => state);
  const { isUnlocked, status, isSheetOpen, openSheet, restorePurchase } = entitlement;
  const isBusy = selectIsRequestInProgress(entitlement);
  const message = isSheetOpen ? undefined : PURCHASE_MESSAGES[status];

  return (
    <SettingsSection title="Purchase">
      {isUnlocked ? (
        <SettingsRow
          icon={BadgeCheck}
          tone="signal"
          title="Siang is unlocked"
          subtitle="Save, duplicate and import your own sounds."
        />
      ) : (
        <SettingsRow
          icon={Lock}
          title="Save your own sounds"
          subtitle={
            host ? 'Open the Siang app to unlock saving.' : 'One purchase, no subscription.'
          }
        >
          {!host && <Button label="Unlock" variant="primary" onPress={openSheet} />}
        </SettingsRow>
      )}
      {!host && !entitlements.isSoldUpFront && (
        <SettingsRow
          icon={RotateCcw}
          tone={message?.tone ?? 'muted'}
          isBusy={isBusy}
          title={isUnlocked ? 'Your purchase' : 'Bought it before?'}
          subtitle={message?.text ?? 'Covers iPhone, iPad and Mac.'}
          subtitleTone={message?.tone}
        >
          <Button
            label="Restore"
            accessibilityLabel="Restore purchase"
            isDisabled={isBusy}
            onPress={restorePurchase}
          />
        </SettingsRow>
      )}
    </SettingsSection>
  );
}
