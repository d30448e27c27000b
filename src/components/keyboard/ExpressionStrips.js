import { memo } from 'react';
import { View } from 'react-native';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useStores } from '../../hooks/useStores.js';
import ExpressionStrip from './ExpressionStrip.js';

/** The bend and mod strips: side by side, or in portrait one above the other within `height`. */
function ExpressionStrips({ width, height, gap }) {
  const { isWide } = useLayout();
  const bend = useAppStore('keyboard', (state) => state.bend);
  const modulation = useAppStore('keyboard', (state) => state.modulation);
  const { setBend, setModulation } = useStores().keyboard.getState();
  const stripSize = { width, height: isWide ? height : (height - gap) / 2 };

  return (
    <View style={{ flexDirection: isWide ? 'row' : 'column-reverse', gap }}>
      <ExpressionStrip
        label="Bend"
        name="Pitch bend"
        isSpringLoaded
        value={bend}
        onChange={setBend}
        {...stripSize}
      />
      <ExpressionStrip
        label="Mod"
        name="Modulation"
        value={modulation}
        onChange={setModulation}
        {...stripSize}
      />
    </View>
  );
}

export default memo(ExpressionStrips);
