import { PATCH_PARAMETERS, PERFORMANCE_PARAMETERS } from '../../src/constants/parameters.js';
import { getNestedValue, getPatchValue } from '../../src/domain/patch.js';
import { fromEngineValue, toEngineValue } from '../../src/domain/parameterValue.js';
import { selectAudiblePatch } from '../../src/stores/patchStore.js';
import { startRandomSession } from '../support/session/randomSession.js';

// `npm run test:session` runs 5,000 actions; SESSION_SEED selects another session.
const ACTION_COUNT = Number(process.env.SESSION_ACTION_COUNT ?? 100);
const SEED = Number(process.env.SESSION_SEED ?? 7);
// A later panic or disconnect would hide a stuck note, so the session is checked in rounds.
const ROUND_ACTION_COUNT = 50;
const TIMEOUT_MS = 1000 * ACTION_COUNT;

jest.useFakeTimers();

function getHeldState({ engine, stores }) {
  const { pressedNotes, engineNotes, bend } = stores.keyboard.getState();
  return {
    voiceCount: engine.getMeter().voiceCount,
    litNotes: [...pressedNotes, ...engineNotes],
    bend,
  };
}

/** Returns the parameters for which the controls show another value than the engine plays. */
function getParameterMismatches({ engine, stores }) {
  const patch = selectAudiblePatch(stores.patch.getState());
  const isActive = ({ effectType, slotIndex }) =>
    !effectType || patch.fx[slotIndex].type === effectType;
  const shownValues = [
    ...PATCH_PARAMETERS.filter(isActive).map((row) => [row, getPatchValue(patch, row.path)]),
    ...PERFORMANCE_PARAMETERS.map((row) => [
      row,
      getNestedValue(stores.performance.getState(), row.path),
    ]),
  ];
  const engineValues = engine.getParameterValues();
  return shownValues
    .map(([row, value]) => ({
      path: row.path,
      shown: fromEngineValue(row, Math.fround(toEngineValue(row, value))),
      played: engineValues[row.path],
    }))
    .filter(({ shown, played }) => shown !== played);
}

test(
  `${ACTION_COUNT} random actions with seed ${SEED} leave no stuck note and no stale control`,
  async () => {
    const session = await startRandomSession(SEED);
    const voiceCounts = [];

    for (let firstAction = 0; firstAction < ACTION_COUNT; firstAction += ROUND_ACTION_COUNT) {
      voiceCounts.push(await session.runActions(ROUND_ACTION_COUNT));
      await session.stopPlaying();

      expect({
        firstAction,
        ...getHeldState(session),
        mismatches: getParameterMismatches(session),
      }).toEqual({ firstAction, voiceCount: 0, litNotes: [], bend: 0, mismatches: [] });
    }
    expect(Math.max(...voiceCounts)).toBeGreaterThan(1);
  },
  TIMEOUT_MS
);
