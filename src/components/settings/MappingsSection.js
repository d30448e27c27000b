import CircleGauge from 'lucide-react-native/icons/circle-gauge';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Trash from 'lucide-react-native/icons/trash-2';
import { formatCount } from '../../domain/formatCount.js';
import { getParameter } from '../../domain/parameterValue.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import AppText from '../ui/AppText.js';
import Button from '../ui/Button.js';
import IconButton from '../ui/IconButton.js';
import SettingsRow from './SettingsRow.js';
import SettingsSection from './SettingsSection.js';

export default function MappingsSection({ onOpenSheet }) {
  const mappings = useAppStore('midi', (state) => state.mappings);
  const deleteMapping = useAppStore('midi', (state) => state.deleteMapping);
  const hasMappings = mappings.length > 0;

  return (
    <SettingsSection title="MIDI mappings">
      <SettingsRow
        icon={SlidersHorizontal}
        tone="modulation"
        title={hasMappings ? formatCount(mappings.length, 'mapping') : 'No mappings yet'}
        subtitle={
          hasMappings
            ? 'Long-press a knob to add one.'
            : 'Long-press any knob, then move a MIDI control.'
        }
      >
        {hasMappings && (
          <Button label="Clear all" variant="danger" onPress={() => onOpenSheet('clearMappings')} />
        )}
      </SettingsRow>
      {mappings.map(({ id, paramPath, channel, cc }) => {
        const { name } = getParameter(paramPath);
        return (
          <SettingsRow key={id} icon={CircleGauge} tone="muted" title={name}>
            <AppText variant="value" tone="muted">{`CH ${channel} · CC ${cc}`}</AppText>
            <IconButton
              icon={Trash}
              iconSize={18}
              label={`Delete ${name} mapping`}
              onPress={() => deleteMapping(id)}
            />
          </SettingsRow>
        );
      })}
    </SettingsSection>
  );
}
