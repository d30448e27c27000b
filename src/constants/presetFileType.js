/** Apps and providers rename a file that is shared as JSON, and preview it as text. */
export const PRESET_MIME_TYPE = 'application/octet-stream';

export const PRESET_TYPE_IDENTIFIER = 'app.siang.preset';
