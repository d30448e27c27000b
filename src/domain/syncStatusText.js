import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

import { MAX_USER_PRESET_COUNT } from '../constants/presetLimits.js';
import { formatCount } from './formatCount.js';

const MILLISECONDS_PER_MINUTE = 60000;

/** A time in the future, after a change of the clock, reads as "just now". */
export function describeLastSync(lastSyncAt, currentTimeMs) {
  if (lastSyncAt === null) {
    return 'Not synced yet';
  }
  const lastSyncMs = Date.parse(lastSyncAt);
  if (currentTimeMs - lastSyncMs < MILLISECONDS_PER_MINUTE) {
    return 'Last synced just now';
  }
  const distance = formatDistanceStrict(lastSyncMs, currentTimeMs, { roundingMethod: 'floor' });
  return `Last synced ${distance} ago`;
}

export function describeSkippedPresets(skippedCount) {
  const limit = formatCount(MAX_USER_PRESET_COUNT, 'saved sound');
  return `${formatCount(skippedCount, 'new sound')} couldn’t be added: Siang holds ${limit}.`;
}

export function describeConflictCopies([firstCopy, ...otherCopies]) {
  return otherCopies.length === 0
    ? `A sound was edited in two places. The earlier edit is kept as “${firstCopy.name}”.`
    : 'Some sounds were edited in two places. The earlier edits are kept as “conflict” copies.';
}
