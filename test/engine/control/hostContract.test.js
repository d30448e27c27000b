/** Host projects store addresses and option indices. The fixture may be appended to, never changed. */
import { PARAMETERS } from '../../../src/constants/parameters.js';
import PINNED from '../../fixtures/hostParameters.json';

test('every parameter keeps its address', () => {
  const addresses = Object.fromEntries(PARAMETERS.map(({ path, address }) => [path, address]));

  expect(addresses).toEqual(PINNED.addresses);
});

test('no two parameters share an address', () => {
  expect(new Set(PARAMETERS.map(({ address }) => address)).size).toBe(PARAMETERS.length);
});

test('every enum keeps the order of its options', () => {
  const enumParameters = PARAMETERS.filter(({ kind }) => kind === 'enum');
  const optionsByPath = Object.fromEntries(
    enumParameters.map(({ path, options }) => [path, options])
  );

  expect(optionsByPath).toEqual(PINNED.options);
});
