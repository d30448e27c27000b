import manifest from '../../../package.json';
import { APP_VERSION } from '../../../src/constants/appInfo.js';
import licenses from '../../../src/constants/licenses.json';

test('About shows the version in package.json', () => {
  expect(APP_VERSION).toBe(manifest.version);
});

test('About lists the licence of every dependency; if not, run `npm run generate:licenses`', () => {
  const listedNames = licenses.libraries.map(({ name }) => name);

  expect(listedNames).toEqual(expect.arrayContaining(Object.keys(manifest.dependencies)));
});
