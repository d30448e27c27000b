import { getChangeTimestamp, indexById, isTombstone } from '../../../src/domain/presetLibrary.js';
import { getNameKey } from '../../../src/domain/presetName.js';
import { createConflictCopy } from '../../../src/domain/syncRecord.js';
import { simulateSync } from '../../support/sync/syncSimulation.js';

// `npm run test:sync` raises the count; SYNC_FIRST_SEED repeats a failing seed.
const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 12);
const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 1);
const TIMEOUT_PER_SEED_MS = 10000;

const outcomes = [];

/** Each edit has its own cutoff, so a time and a cutoff identify a change. */
function describeChange(record) {
  return `${record.id} ${getChangeTimestamp(record)} ${record.patch?.cutoff ?? 'deleted'}`;
}

function getChangesOfId(history, id) {
  return history.map(({ record }) => record).filter((record) => record.id === id);
}

/** Returns the latest changes of each id: several if they share a timestamp. */
function getLatestChanges(history) {
  return [...new Set(history.map(({ record }) => record.id))].map((id) => {
    const records = getChangesOfId(history, id);
    const latestTimestamp = records.map(getChangeTimestamp).sort().at(-1);
    return records.filter((record) => getChangeTimestamp(record) === latestTimestamp);
  });
}

/** Returns the stored edits that no later change built on, repeated or deleted, and that lost. */
function getLosingEdits({ history, libraries }) {
  const finalPresets = indexById(libraries[0]);
  const parentChanges = new Set(
    history.filter(({ parent }) => parent).map(({ parent }) => describeChange(parent))
  );
  const isSupersededBy = (edit, other) =>
    other !== edit &&
    getChangeTimestamp(other) >= edit.updatedAt &&
    (isTombstone(other) || other.patch.cutoff === edit.patch.cutoff);

  return history
    .filter(({ record, isStored }) => isStored && !isTombstone(record))
    .map(({ record }) => record)
    .filter((edit) => !parentChanges.has(describeChange(edit)))
    .filter((edit) => finalPresets.get(edit.id)?.patch.cutoff !== edit.patch.cutoff)
    .filter(
      (edit) => !getChangesOfId(history, edit.id).some((other) => isSupersededBy(edit, other))
    );
}

function findFailingSeeds(isSatisfied) {
  return outcomes.filter((outcome) => !isSatisfied(outcome)).map(({ seed }) => seed);
}

beforeAll(async () => {
  jest.useFakeTimers();
  for (let seed = FIRST_SEED; seed < FIRST_SEED + SEED_COUNT; seed += 1) {
    outcomes.push(await simulateSync(seed));
    jest.clearAllTimers();
  }
}, SEED_COUNT * TIMEOUT_PER_SEED_MS);

describe('three devices with plug-ins, skewed clocks and an unreliable cloud drive', () => {
  test('meet conflicts between edits and conflict copies of the provider', () => {
    expect(outcomes.flatMap(getLosingEdits).length).toBeGreaterThan(0);
    expect(outcomes.some(({ providerConflictCount }) => providerConflictCount > 0)).toBe(true);
  });

  test('stop writing once the changes and faults stop', () => {
    expect(findFailingSeeds(({ hasConverged }) => hasConverged)).toEqual([]);
  });

  test('end with equal libraries in every app and plug-in', () => {
    const areEqual = ({ libraries }) =>
      new Set(libraries.map((presets) => JSON.stringify(presets))).size === 1;

    expect(findFailingSeeds(areEqual)).toEqual([]);
  });

  test('end with unique names', () => {
    const areUnique = ({ libraries: [presets] }) =>
      new Set(presets.map(({ name }) => getNameKey(name))).size === presets.length;

    expect(findFailingSeeds(areUnique)).toEqual([]);
  });

  test('end with the newest edit of each sound', () => {
    const haveNewestEditsWon = ({ history, libraries: [presets] }) =>
      getLatestChanges(history)
        .filter((records) => !records.some(isTombstone))
        .every((records) =>
          presets.some((preset) => records.map(describeChange).includes(describeChange(preset)))
        );

    expect(findFailingSeeds(haveNewestEditsWon)).toEqual([]);
  });

  test('bring back no deleted sound without a later edit', () => {
    const areDeletedPresetsAbsent = ({ history, libraries: [presets] }) =>
      getLatestChanges(history)
        .filter((records) => records.some(isTombstone))
        .every(([{ id }]) => !presets.some((preset) => preset.id === id));

    expect(findFailingSeeds(areDeletedPresetsAbsent)).toEqual([]);
  });

  test('keep each losing edit as one copy, unless the user changed that copy', () => {
    const areLosingEditsKept = (outcome) =>
      getLosingEdits(outcome)
        .map(createConflictCopy)
        .filter((copy) => getChangesOfId(outcome.history, copy.id).length === 0)
        .every(
          (copy) =>
            outcome.libraries[0].filter((preset) => describeChange(preset) === describeChange(copy))
              .length === 1
        );

    expect(findFailingSeeds(areLosingEditsKept)).toEqual([]);
  });
});
