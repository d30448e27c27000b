import * as fc from 'fast-check';

import { PATCH_PARAMETERS } from '../../src/constants/parameters.js';
import { fromNormalizedValue } from '../../src/domain/parameterValue.js';
import { INIT_PATCH, setPatchValue } from '../../src/domain/patch.js';
import { getNameError, normalizeName } from '../../src/domain/presetName.js';

/** Any patch that the knobs can produce. */
export const patchArbitrary = fc
  .tuple(...PATCH_PARAMETERS.map(() => fc.integer({ min: 0, max: 99991 })))
  .map((positions) =>
    PATCH_PARAMETERS.reduce(
      (patch, parameter) =>
        setPatchValue(
          patch,
          parameter.path,
          fromNormalizedValue(parameter, positions[parameter.index] / 99991)
        ),
      INIT_PATCH
    )
  );

/** Any valid name of a user preset, in any script. */
export const nameArbitrary = fc
  .string({ unit: 'binary', minLength: 1, maxLength: 40, size: 'max' })
  .map(normalizeName)
  .filter((name) => getNameError(name) === null);
