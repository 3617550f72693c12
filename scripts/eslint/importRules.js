const FEATURES = [
  'backup',
  'capture',
  'export',
  'highlights',
  'library',
  'recognition',
  'settings',
];

/** A directory of `src/` imports only from its own layer and the layers after it. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['features'],
  ['data', 'state', 'components'],
  ['services', 'i18n', 'theme', 'lib'],
];

const NATIVE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage/*',
  '@react-native-clipboard/*',
  '@react-native-documents/*',
  '@react-native-ml-kit/*',
  'react-native-bootsplash',
  'react-native-image-picker',
  'react-native-localize',
  'react-native-nitro-*',
  'react-native-share',
  'react-native-vision-camera',
];

function toSourcePaths(directories) {
  return directories.map((directory) => `./src/${directory}`);
}

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: toSourcePaths(directories),
  from: toSourcePaths(LAYERS.slice(0, index + 1).flat()),
  // Screens take their route parameter types from the navigation layer.
  except: directories.includes('screens') ? ['./types.ts'] : [],
}));

const featureZones = FEATURES.map((feature) => ({
  target: `./src/features/${feature}`,
  from: './src/features',
  except: feature === 'capture' ? ['./capture', './recognition'] : [`./${feature}`],
}));

const importRules = {
  'import-x/no-cycle': ['error', { ignoreExternal: true }],
  'import-x/no-restricted-paths': [
    'error',
    {
      zones: [
        ...layerZones,
        ...featureZones,
        { target: './src', from: ['./dev', './test', './benchmarks', './scripts'] },
        { target: ['./src/*.tsx', ...toSourcePaths(LAYERS.flat())], from: './src/native' },
        { target: './src/native', from: toSourcePaths(LAYERS.slice(0, -1).flat()) },
      ],
    },
  ],
};

const nativeLibraryRules = {
  'no-restricted-imports': [
    'error',
    {
      patterns: [{ group: NATIVE_LIBRARIES, message: 'Only src/native imports this library.' }],
      paths: [
        {
          name: 'react-native',
          importNames: ['Alert', 'Modal'],
          message: 'Native modals cover the scanlines, sheets and toasts.',
        },
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'The barrel adds 1.6 MB of bytecode. Import lucide-react-native/icons/<name>.',
        },
      ],
    },
  ],
};

module.exports = { importRules, nativeLibraryRules };
