import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useStores } from '../../hooks/useStores.js';
import Banner from './Banner.js';

// Below the header the toast is clear of the tabs, the keys and the software keyboard.
const HEADER_CLEARANCE = 52;

export default function NoticeToast() {
  const insets = useSafeAreaInsets();
  const notice = useAppStore('notice', (state) => state.notice);
  const hasSheet = useAppStore('overlay', (state) => state.elementsById.size > 0);
  const { isWide, isTablet } = useLayout();
  const { dismissNotice } = useStores().notice.getState();

  useEffect(() => {
    if (notice) {
      AccessibilityInfo.announceForAccessibility(notice.message);
    }
  }, [notice]);

  const isError = notice?.tone === 'error';
  // On a landscape phone or in a plug-in, the toast would hide a sheet's title.
  const wouldCoverSheet = hasSheet && isWide && !isTablet;
  if (!notice || (wouldCoverSheet && !isError)) {
    return null;
  }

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
