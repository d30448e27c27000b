import Overlay from './Overlay.js';
import SheetPanel from './SheetPanel.js';

/**
 * A modal dialog, drawn inside the app's own view wherever it is declared: a bottom sheet in
 * portrait and a centred card on wide layouts. See SheetPanel for the other props.
 */
export default function Sheet({ isVisible = true, ...panelProps }) {
  if (!isVisible) {
    return null;
  }
  return (
    <Overlay>
      <SheetPanel {...panelProps} />
    </Overlay>
  );
}
