/** Matches an array whose numbers are each within `tolerance` of `values`. */
export function matchCloseValues(values, tolerance) {
  return values.map((value) => expect.closeTo(value, -Math.log10(2 * tolerance)));
}
