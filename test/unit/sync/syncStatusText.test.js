import { describeLastSync } from '../../../src/domain/syncStatusText.js';

const LAST_SYNC_AT = '2027-01-10T08:00:00.000Z';

test.each([
  [59, 'Last synced just now'],
  [150, 'Last synced 2 minutes ago'],
  [3 * 86400, 'Last synced 3 days ago'],
  [-3600, 'Last synced just now'],
])('%i seconds after a sync reads "%s"', (elapsedSeconds, expectedText) => {
  const currentTimeMs = Date.parse(LAST_SYNC_AT) + 1000 * elapsedSeconds;

  expect(describeLastSync(LAST_SYNC_AT, currentTimeMs)).toBe(expectedText);
});
