import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import { memo } from 'react';
import { useLayout } from '../../hooks/useLayout.js';
import { useStores } from '../../hooks/useStores.js';
import Button from '../ui/Button.js';
import IconButton from '../ui/IconButton.js';

// On a narrower wide layout, labelled buttons do not fit beside the header's tabs.
const LABELLED_MIN_WIDTH = 640;

function PresetToolbar() {
  const { width, isWide } = useLayout();
  const actions = useStores().presetActions.getState();
  const importProps = { label: 'Import', onPress: actions.importPickedFiles };
  const exportProps = { label: 'Export all', onPress: actions.exportPresetPack };
  return (
    <>
      {isWide && width < LABELLED_MIN_WIDTH ? (
        <>
          <IconButton icon={Download} isFilled {...importProps} />
          <IconButton icon={Share} isFilled {...exportProps} />
        </>
      ) : (
        <>
          <Button {...importProps} />
          <Button {...exportProps} />
        </>
      )}
      <Button
        label="Save"
        accessibilityLabel="Save current"
        variant="primary"
        onPress={actions.openSaveDialog}
      />
    </>
  );
}

export default memo(PresetToolbar);
