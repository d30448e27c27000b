/** Splits `items` into arrays of `chunkLength` items; the last may be shorter. */
export function splitIntoChunks(items, chunkLength) {
  return Array.from({ length: Math.ceil(items.length / chunkLength) }, (_, chunkIndex) =>
    items.slice(chunkIndex * chunkLength, (chunkIndex + 1) * chunkLength)
  );
}
