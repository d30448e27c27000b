import * as z from 'zod';

import { PARAMETERS_BY_PATH } from '../constants/parameters.js';

const MAPPING_SCHEMA = z.object({
  id: z.string(),
  paramPath: z.string().refine((path) => PARAMETERS_BY_PATH.has(path)),
  channel: z.int().min(1).max(16),
  cc: z.int().min(0).max(127),
});

function isSameController(firstMapping, secondMapping) {
  return firstMapping.channel === secondMapping.channel && firstMapping.cc === secondMapping.cc;
}

export function findMappingByController(mappings, controller) {
  return mappings.find((mapping) => isSameController(mapping, controller));
}

/** Returns `mappings` with `newMapping`, which displaces any mapping of its parameter or its CC. */
export function addMapping(mappings, newMapping) {
  const otherMappings = mappings.filter(
    (mapping) =>
      mapping.paramPath !== newMapping.paramPath && !isSameController(mapping, newMapping)
  );
  return [...otherMappings, newMapping];
}

/** Outputs the valid mappings of a stored list; an invalid entry does not hide the others. */
export const MAPPING_LIST_SCHEMA = z.array(z.unknown()).transform((entries) =>
  entries
    .map((entry) => MAPPING_SCHEMA.safeParse(entry).data)
    .filter(Boolean)
    .reduce(addMapping, [])
);
