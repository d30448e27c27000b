/** Returns `computeValue` with its result cached for each argument, which must be immutable. */
export function memoizeByObject(computeValue) {
  const valuesByObject = new WeakMap();

  return function getValue(object) {
    let value = valuesByObject.get(object);
    if (value === undefined) {
      value = computeValue(object);
      valuesByObject.set(object, value);
    }
    return value;
  };
}
