/** Equal to the version in package.json; a test holds them together. */
export const APP_VERSION = '1.0.0';
