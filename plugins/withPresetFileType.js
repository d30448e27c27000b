import { PRESET_MIME_TYPE, PRESET_TYPE_IDENTIFIER } from '../src/constants/presetFileType.js';
import { PRESET_FILE_EXTENSION } from '../src/constants/presetLimits.js';

const TYPE_DESCRIPTION = 'Siang Sounds';

const INFO_PLIST_ENTRIES = {
  UTExportedTypeDeclarations: [
    {
      UTTypeIdentifier: PRESET_TYPE_IDENTIFIER,
      UTTypeDescription: TYPE_DESCRIPTION,
      // With public.json, Files would preview the text instead of opening the app.
      UTTypeConformsTo: ['public.data', 'public.content'],
      UTTypeTagSpecification: { 'public.filename-extension': [PRESET_FILE_EXTENSION.slice(1)] },
    },
  ],
  CFBundleDocumentTypes: [
    {
      CFBundleTypeName: TYPE_DESCRIPTION,
      CFBundleTypeRole: 'Viewer',
      LSHandlerRank: 'Owner',
      LSItemContentTypes: [PRESET_TYPE_IDENTIFIER],
    },
    // Some chat apps append .json to the name.
    {
      CFBundleTypeName: 'JSON',
      CFBundleTypeRole: 'Viewer',
      LSHandlerRank: 'Alternate',
      LSItemContentTypes: ['public.json'],
    },
  ],
  LSSupportsOpeningDocumentsInPlace: true,
};

const MIME_TYPES = [PRESET_MIME_TYPE, 'application/json'].map((mimeType) => ({ mimeType }));

const INTENT_FILTERS = [
  // Most content URIs are opaque, so the type is all that can be matched.
  { action: 'VIEW', category: ['DEFAULT'], data: [{ scheme: 'content' }, ...MIME_TYPES] },
  { action: 'SEND', category: ['DEFAULT'], data: MIME_TYPES },
  { action: 'SEND_MULTIPLE', category: ['DEFAULT'], data: MIME_TYPES },
  // File managers send an unknown extension with any type, but keep the name in the path.
  {
    action: 'VIEW',
    category: ['DEFAULT'],
    data: [
      {
        scheme: 'content',
        host: '*',
        mimeType: '*/*',
        pathPattern: `.*\\\\${PRESET_FILE_EXTENSION}`,
      },
    ],
  },
];

/** Lets other apps open preset files in the app, and share them to it. */
export default function withPresetFileType({ ios, android, ...config }) {
  return {
    ...config,
    ios: { ...ios, infoPlist: { ...ios.infoPlist, ...INFO_PLIST_ENTRIES } },
    android: { ...android, intentFilters: INTENT_FILTERS },
  };
}
