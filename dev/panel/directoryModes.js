import { shallow } from 'zustand/vanilla/shallow';

const REACHABLE = { isReachable: true, isListingComplete: true, latencyMs: 0 };

const FIELDS_BY_MODE = {
  reachable: REACHABLE,
  slow: { ...REACHABLE, latencyMs: 3000 },
  downloading: { ...REACHABLE, isListingComplete: false },
  unreachable: { ...REACHABLE, isReachable: false },
};

export const DIRECTORY_MODES = Object.keys(FIELDS_BY_MODE);

/** Gives a memory `directory` the `getMode` and `setMode` of the other stand-ins. */
export function createDirectoryModeSwitch(directory) {
  return {
    getMode: () =>
      DIRECTORY_MODES.find((mode) => shallow(directory, { ...directory, ...FIELDS_BY_MODE[mode] })),
    setMode: (mode) => Object.assign(directory, FIELDS_BY_MODE[mode]),
  };
}
