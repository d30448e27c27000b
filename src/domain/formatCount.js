/** Returns "1 preset" or "1,000 presets". `noun` must form its plural with "s". */
export function formatCount(count, noun) {
  return `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`;
}
