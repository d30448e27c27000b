/** Returns "1 preset" or "1,000 presets". `noun` must form its plural with "s". */
export function formatCount(count, noun) {
  // toLocaleString would load the locale data during launch.
  const digits = String(count).replace(/\B(?=(\d{3})+$)/g, ',');
  return `${digits} ${noun}${count === 1 ? '' : 's'}`;
}
