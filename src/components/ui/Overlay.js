import { useId, useLayoutEffect } from 'react';
import { useStores } from '../../hooks/useStores.js';

/** Renders `children` in the root's OverlayHost, above the screens, keyboard and tabs. */
export default function Overlay({ children }) {
  const id = useId();
  const { showOverlay, removeOverlay } = useStores().overlay.getState();

  useLayoutEffect(() => showOverlay(id, children), [showOverlay, id, children]);
  useLayoutEffect(() => () => removeOverlay(id), [removeOverlay, id]);

  return null;
}
