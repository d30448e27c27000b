/**
 * The simulated host's timeline, for both the page and the AudioWorklet. A transport is
 * `{ tempo, isPlaying, isLooping, anchorBeat, anchorTimeSeconds }`, on the AudioContext's clock.
 */

/** The length of the loop and of a track's clip, which repeats when the loop is off. */
export const CLIP_BEAT_COUNT = 8;

export function wrapToClip(beat) {
  return ((beat % CLIP_BEAT_COUNT) + CLIP_BEAT_COUNT) % CLIP_BEAT_COUNT;
}

/** The result is negative before a start that was scheduled ahead. */
export function getBeatPosition(transport, timeSeconds) {
  const { tempo, isPlaying, isLooping, anchorBeat, anchorTimeSeconds } = transport;
  const beat = anchorBeat + (isPlaying ? ((timeSeconds - anchorTimeSeconds) * tempo) / 60 : 0);
  return isLooping ? beat % CLIP_BEAT_COUNT : beat;
}
