export const PRESET_FORMAT_VERSION = 1;
export const PRESET_FILE_EXTENSION = '.stpzmx';

export const MAX_FILE_SIZE_BYTES = 5 * 1024 * 1024;
export const MAX_USER_PRESET_COUNT = 1000;

/** In Unicode code points. */
export const MAX_NAME_LENGTH = 40;

/** Android writes a larger AsyncStorage value without an error and then cannot read it. */
export const MAX_STORED_VALUE_BYTES = 2000000;

/** The oldest tombstones beyond this count are dropped, so that the rest fit in one stored value. */
export const MAX_TOMBSTONE_COUNT = 20000;
