import { formatMenuEntry, formatUserMenu } from '../domain/hostMenu.js';
import { createTimeSlicer } from './timeSlices.js';

/**
 * Writes the "User: " part of the hosts' preset menu into the App Group, where the audio unit reads
 * it without JavaScript. Resolves to whether that succeeded.
 */
export async function publishUserMenu(syncDirectory, userPresets) {
  const yieldIfDue = createTimeSlicer();
  // This fills the cache that formatUserMenu then reads.
  for (const preset of userPresets) {
    formatMenuEntry(preset);
    await yieldIfDue();
  }
  try {
    await syncDirectory.writeUserMenu(formatUserMenu(userPresets));
    return true;
  } catch {
    return false;
  }
}
