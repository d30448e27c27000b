/**
 * A note, a pedal and a bend belong to the source that sent them. The first two sources are the
 * app's own controls: the MIDI channel filter, mappings and MIDI Learn do not apply to them.
 */
export const TOUCH_SOURCE_ID = 0;
export const COMPUTER_KEYBOARD_SOURCE_ID = 1;

/** For MIDI devices whose bytes pass through JavaScript. Native MIDI ports have their own sources. */
export const FIRST_MIDI_SOURCE_ID = 2;
export const LAST_MIDI_SOURCE_ID = 15;
