import { EMPTY_LIBRARY, getRecords } from '../../../src/domain/presetLibrary.js';
import { planSync } from '../../../src/domain/syncPlan.js';
import { createConflictCopy, getVersion, toLibrary } from '../../../src/domain/syncRecord.js';
import { buildId, buildPreset, getNames } from '../../support/presetBuilders.js';

const getTimestamp = (minute) => new Date(Date.UTC(2027, 0, 11, 0, minute)).toISOString();

/** Returns the edit that was made to "Pad" at `minute`; each minute has its own patch. */
function buildEdit(minute, fields) {
  const patch = { cutoff: 1000 + minute };
  return buildPreset(1, 'Pad', { updatedAt: getTimestamp(minute), patch, ...fields });
}

function buildTombstone(minute, idNumber = 1) {
  return { id: buildId(idNumber), deletedAt: getTimestamp(minute) };
}

/** `synced` lists the presets of the baseline. The files are named "file", "file+" and so on. */
function planRun({ local = [], remote = [], synced = [], isComplete = true, maxPresetCount }) {
  const files = remote.map((record, index) => {
    const name = `file${'+'.repeat(index)}`;
    return { uri: name, name, record };
  });
  return planSync({
    library: toLibrary(local),
    directory: { files, isComplete },
    baseline: Object.fromEntries(synced.map((preset) => [preset.id, getVersion(preset)])),
    maxPresetCount,
  });
}

function getWrittenRecords({ fileChanges }) {
  return fileChanges.filter(({ needsWrite }) => needsWrite).map(({ record }) => record);
}

function getDeletedFileNames({ fileChanges }) {
  return fileChanges.flatMap(({ obsoleteFiles }) => getNames(obsoleteFiles));
}

const ORIGINAL = buildEdit(1);
const EARLIER_EDIT = buildEdit(2);
const LATER_EDIT = buildEdit(3);

describe('edits', () => {
  test('changes nothing when both sides are equal', () => {
    const plan = planRun({ local: [ORIGINAL], remote: [buildEdit(1)], synced: [ORIGINAL] });

    expect(plan).toMatchObject({ libraryChanges: EMPTY_LIBRARY, fileChanges: [] });
  });

  test('writes a newer local edit over the existing file', () => {
    const plan = planRun({ local: [LATER_EDIT], remote: [ORIGINAL], synced: [ORIGINAL] });

    expect(plan.fileChanges).toMatchObject([{ record: LATER_EDIT, targetFile: { name: 'file' } }]);
  });

  test('takes a newer remote edit without copying the synced one', () => {
    const plan = planRun({ local: [ORIGINAL], remote: [LATER_EDIT], synced: [ORIGINAL] });

    expect(plan.libraryChanges.presets).toEqual([LATER_EDIT]);
  });

  test('keeps a version out of the baseline until a file holds it', () => {
    const plan = planRun({ local: [LATER_EDIT], remote: [ORIGINAL], synced: [ORIGINAL] });

    expect(plan.baseline).toEqual({ [ORIGINAL.id]: getVersion(ORIGINAL) });
  });
});

describe('conflicts', () => {
  const copy = createConflictCopy(EARLIER_EDIT);

  test.each([
    ['local', { local: [EARLIER_EDIT], remote: [LATER_EDIT] }],
    ['remote', { local: [LATER_EDIT], remote: [EARLIER_EDIT] }],
  ])('keeps a losing %s edit as the same copy', (_, sides) => {
    const plan = planRun({ ...sides, synced: [ORIGINAL] });

    expect(plan.conflictCopies).toEqual([{ ...copy, name: 'Pad (conflict)' }]);
  });

  test('keeps a synced edit that sits in a conflict copy of the provider', () => {
    const remote = [LATER_EDIT, EARLIER_EDIT];

    const plan = planRun({ local: [EARLIER_EDIT], remote, synced: [EARLIER_EDIT] });

    expect(getWrittenRecords(plan)).toEqual([copy]);
    expect(getDeletedFileNames(plan)).toEqual(['file+']);
  });

  test('keeps an identical duplicate, which may be a conflict copy that arrived early', () => {
    const plan = planRun({ local: [ORIGINAL], remote: [ORIGINAL, ORIGINAL], synced: [ORIGINAL] });

    expect(plan.fileChanges).toEqual([]);
  });

  test('deletes an identical duplicate with the next edit, without making a copy', () => {
    const plan = planRun({ local: [LATER_EDIT], remote: [ORIGINAL, ORIGINAL], synced: [ORIGINAL] });

    expect(plan.conflictCopies).toEqual([]);
    expect(getDeletedFileNames(plan)).toEqual(['file+']);
  });

  test('makes no copy of a losing edit that sounds the same as the winner', () => {
    const renamed = { ...LATER_EDIT, name: 'Bell', updatedAt: getTimestamp(2) };

    const plan = planRun({ local: [renamed], remote: [LATER_EDIT], synced: [ORIGINAL] });

    expect(plan.conflictCopies).toEqual([]);
  });

  test('does not make a copy again after the user deleted it', () => {
    const local = [LATER_EDIT, { id: copy.id, deletedAt: getTimestamp(4) }];

    const plan = planRun({ local, remote: [LATER_EDIT, EARLIER_EDIT], synced: [LATER_EDIT] });

    expect(plan.libraryChanges).toEqual(EMPTY_LIBRARY);
  });

  test('picks the same winner on both devices when two edits share a timestamp', () => {
    const concurrentEdit = buildEdit(2, { patch: { cutoff: 5000 } });

    const firstPlan = planRun({ local: [EARLIER_EDIT], remote: [concurrentEdit] });
    const secondPlan = planRun({ local: [concurrentEdit], remote: [EARLIER_EDIT] });

    expect(firstPlan.conflictCopies).toHaveLength(1);
    expect(secondPlan.conflictCopies).toEqual(firstPlan.conflictCopies);
  });

  test('keeps the name of a copy within 40 code points', () => {
    const { name } = createConflictCopy(buildEdit(2, { name: '🎹'.repeat(40) }));

    expect(name).toBe(`${'🎹'.repeat(29)} (conflict)`);
  });
});

describe('deletions', () => {
  test('replaces the preset file with a local tombstone', () => {
    const plan = planRun({ local: [buildTombstone(2)], remote: [ORIGINAL], synced: [ORIGINAL] });

    expect(getWrittenRecords(plan)).toEqual([buildTombstone(2)]);
    expect(getDeletedFileNames(plan)).toEqual(['file']);
  });

  test('deletes a preset that is older than a remote tombstone', () => {
    const plan = planRun({ local: [EARLIER_EDIT], remote: [buildTombstone(3)] });

    expect(getRecords(plan.libraryChanges)).toEqual([buildTombstone(3)]);
  });

  test('keeps an edit that is newer than a tombstone', () => {
    const plan = planRun({ local: [LATER_EDIT], remote: [buildTombstone(2)] });

    expect(plan.libraryChanges).toEqual(EMPTY_LIBRARY);
    expect(getWrittenRecords(plan)).toEqual([LATER_EDIT]);
  });

  test('writes a missing file again instead of deleting its preset', () => {
    const plan = planRun({ local: [ORIGINAL], synced: [ORIGINAL] });

    expect(plan.libraryChanges).toEqual(EMPTY_LIBRARY);
    expect(getWrittenRecords(plan)).toEqual([ORIGINAL]);
  });

  test('writes only new presets while some files cannot be read yet', () => {
    const newPreset = buildPreset(2, 'Bell');

    const plan = planRun({ local: [LATER_EDIT, newPreset], synced: [ORIGINAL], isComplete: false });

    expect(getWrittenRecords(plan)).toEqual([newPreset]);
  });
});

describe('names', () => {
  const laterCreated = buildPreset(2, 'pad', { createdAt: getTimestamp(1) });
  const renamed = { ...laterCreated, name: 'pad 2' };

  test.each([
    ['local', { local: [laterCreated], remote: [ORIGINAL] }],
    ['remote', { local: [ORIGINAL], remote: [laterCreated] }],
  ])('renames a later-created %s preset and leaves its updatedAt alone', (_, sides) => {
    const plan = planRun(sides);

    expect(plan.libraryChanges.presets).toContainEqual(renamed);
    expect(getWrittenRecords(plan)).toContainEqual(renamed);
  });

  test("adopts another device's automatic rename", () => {
    const plan = planRun({ local: [laterCreated], remote: [renamed], synced: [laterCreated] });

    expect(plan).toMatchObject({ libraryChanges: { presets: [renamed] }, fileChanges: [] });
  });
});

describe('at the limit', () => {
  const bell = buildPreset(2, 'Bell');
  const conflict = { local: [EARLIER_EDIT], synced: [ORIGINAL], maxPresetCount: 1 };

  test('carries an edit and skips a new preset', () => {
    const remote = [LATER_EDIT, bell];

    const plan = planRun({ local: [ORIGINAL], remote, synced: [ORIGINAL], maxPresetCount: 1 });

    expect(plan).toMatchObject({ libraryChanges: { presets: [LATER_EDIT] }, skippedCount: 1 });
    expect(plan.fileChanges).toEqual([]);
  });

  test('fills the room that a deletion frees in the same run', () => {
    const plan = planRun({
      local: [ORIGINAL],
      remote: [buildTombstone(2), bell],
      maxPresetCount: 1,
    });

    expect(plan).toMatchObject({ libraryChanges: { presets: [bell] }, skippedCount: 0 });
  });

  test('keeps a losing edit in the library until its copy is in the directory', () => {
    const plan = planRun({ ...conflict, remote: [LATER_EDIT] });

    expect(plan).toMatchObject({ libraryChanges: EMPTY_LIBRARY, hasDeferredConflict: true });
    expect(getWrittenRecords(plan)).toEqual([createConflictCopy(EARLIER_EDIT)]);
  });

  test('takes the winning edit once the copy is in the directory', () => {
    const plan = planRun({ ...conflict, remote: [LATER_EDIT, createConflictCopy(EARLIER_EDIT)] });

    expect(plan).toMatchObject({ libraryChanges: { presets: [LATER_EDIT] }, skippedCount: 1 });
  });
});
