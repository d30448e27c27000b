import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useStores } from '../../hooks/useStores.js';
import Banner from './Banner.js';

// Below the header the toast is clear of the tabs, the keys and the software keyboard.
const HEADER_CLEARANCE = 52;

export default function NoticeToast() {
  const insets = useSafeAreaInsets();
  const notice = useAppStore('notice', (state) => state.notice);
  const { dismissNotice } = useStores().notice.getState();

  useEffect(() => {
    if (notice) {
      AccessibilityInfo.announceForAccessibility(notice.message);
    }
  }, [notice]);

  if (!notice) {
    return null;
  }

  const isError = notice.tone === 'error';
  const runAction = () => {
    dismissNotice();
    notice.onAction();
  };
  return (
    <Banner
      key={notice.message}
      icon={isError ? CircleAlert : Info}
      tone={isError ? 'danger' : 'signal'}
      message={notice.message}
      actionLabel={notice.actionLabel}
      onAction={notice.onAction && runAction}
      onDismiss={dismissNotice}
      anchorStyle={{ top: insets.top + HEADER_CLEARANCE }}
    />
  );
}
