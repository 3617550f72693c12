const NETWORK_MESSAGE = 'The app makes no network calls.';
const HERMES_MESSAGE = 'Hermes lacks this built-in.';

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'navigator'];
const NETWORK_METHODS = ['downloadFile', 'uploadFiles', 'openURL', 'prefetch'];
const REMOTE_URL = '/^(https?|wss?):/';
const MISSING_GLOBALS = [
  'Buffer',
  'Iterator',
  'TextDecoder',
  'crypto',
  'document',
  'structuredClone',
];
const MISSING_METHODS = ['toSorted', 'groupBy', 'fromAsync'];
const ITERATOR_HELPERS =
  '/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/';

const runtimeRules = {
  'no-restricted-globals': [
    'error',
    ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
    ...MISSING_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE })),
    ...['global', 'globalThis', 'self', 'window'].map((name) => ({
      name,
      message: 'Name the global directly, so that it is checked.',
    })),
  ],
  'no-restricted-properties': [
    'error',
    ...NETWORK_METHODS.map((property) => ({ property, message: NETWORK_MESSAGE })),
    ...MISSING_METHODS.map((property) => ({ property, message: HERMES_MESSAGE })),
    { object: 'RegExp', property: 'escape', message: HERMES_MESSAGE },
    {
      object: 'Intl',
      allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'],
      message: HERMES_MESSAGE,
    },
    { object: 'process', property: 'env', message: 'The app reads no build or test flag.' },
  ],
  'no-restricted-syntax': [
    'error',
    // An image source or a file path that is a remote URL also makes a request.
    { selector: `Literal[value=${REMOTE_URL}]`, message: NETWORK_MESSAGE },
    { selector: `TemplateElement[value.raw=${REMOTE_URL}]`, message: NETWORK_MESSAGE },
    { selector: 'Literal[regex.flags=/v/]', message: HERMES_MESSAGE },
    { selector: '[callee.name="RegExp"][arguments.1.value=/v/]', message: HERMES_MESSAGE },
    {
      selector:
        `MemberExpression[property.name=${ITERATOR_HELPERS}]` +
        '[object.callee.property.name=/^(keys|values|entries|matchAll)$/]' +
        '[object.callee.object.name!="Object"]',
      message: 'Hermes lacks iterator helpers.',
    },
    { selector: 'Literal[value="web"]', message: 'The app does not branch on the preview.' },
  ],
};

const colorLiteralSelector = {
  selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\(|hsla?\\()/]',
  message: 'Color values belong in src/theme.',
};

module.exports = { colorLiteralSelector, runtimeRules };
