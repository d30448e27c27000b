import { FONTS } from '../../src/constants/theme.js';

// Neutral greys and blue, which the app does not use, set the host apart from the editors in it.
export const STYLE_SHEET = `
  .host { flex: 1; display: flex; flex-direction: column; min-width: 0; background: #1b1c20; }
  .host-controls { color: #ececf0; color-scheme: dark; font: 13px ${FONTS.medium}, sans-serif; }
  .host-controls h1, .host-controls h2 { margin: 0; font: 15px ${FONTS.semibold}, sans-serif; }
  .host-controls label { display: flex; align-items: center; gap: 8px; color: #a9abb6; }
  .host-controls button, .host-controls select { height: 30px; padding: 0 10px; color: #ececf0;
    font: inherit; background: #383a43; border: 0; border-radius: 6px; cursor: pointer; }
  .host-controls button[aria-pressed='true'] { color: #0b1626; background: #7db4ff; }
  .host-controls button:disabled { opacity: 0.45; cursor: default; }
  .host-controls input { width: 160px; accent-color: #7db4ff; }
  .host-controls output, .host-readout { color: #ececf0; font: 12px ${FONTS.mono}, monospace; }

  .host-bar { display: flex; align-items: center; gap: 16px; padding: 10px 16px;
    background: #27292f; border-bottom: 1px solid #383a43; }
  .host-bar h1 { width: 224px; flex: none; }
  .host-bar fieldset { flex: 1; display: flex; flex-wrap: wrap; align-items: center; gap: 8px;
    margin: 0; padding: 0; border: 0; }
  .host-readout { padding: 7px 10px; background: #121316; border-radius: 6px; }
  .host-tempo { min-width: 52px; margin-right: auto; text-align: right; }

  .host-tracks { display: flex; flex-wrap: wrap; align-content: start; gap: 16px; padding: 16px;
    overflow: auto; }
  .host-track { display: flex; align-items: start; gap: 16px; }
  .host-strip { flex: none; display: grid; gap: 10px; width: 200px; padding: 12px;
    background: #27292f; border-radius: 10px; }
  .host-strip h2 { display: flex; align-items: center; justify-content: space-between; }
  .host-strip h2 button { font: 13px ${FONTS.medium}, sans-serif; }
  .host-strip label { flex-direction: column; align-items: stretch; gap: 2px; min-width: 0; }
  .host-clip { background: #121316; border-radius: 6px; }
  .host-clip rect { fill: #7db4ff; }
  .host-clip polyline { fill: none; stroke: #ff9e6b; stroke-width: 1.5; }
  .host-clip line { stroke: #ececf0; }
  .host-editor { flex: none; display: flex; outline: 1px solid #383a43; }
`;
