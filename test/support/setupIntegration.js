const { format } = require('node:util');

require('react-native-gesture-handler/jestSetup');
require('@shopify/flash-list/jestSetup');
require('react-native-reanimated').setUpTests();

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const { cleanupAsync } = require('@testing-library/react-native');

const { device, resetDevice } = require('../integration/support/device');
const { NOW } = require('../integration/support/library');
const { resetSystem } = require('../integration/support/system');

/** Both come from @gorhom/bottom-sheet. The second appears because Jest has no native views. */
const KNOWN_WARNINGS = /Dependencies should only be used on the web|scrollable node handle id/;

function takeMessages(consoleSpy) {
  const messages = consoleSpy.mock.calls.map((values) => format(...values));
  consoleSpy.mockRestore();
  return messages;
}

beforeEach(async () => {
  await resetDevice();
  resetSystem();
  jest.useFakeTimers({ now: NOW });
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

afterEach(async () => {
  await cleanupAsync();
  // Lets the libraries' module-level schedulers finish, or the next test would find them busy.
  await jest.runOnlyPendingTimersAsync();
  jest.useRealTimers();
  device.database.close();
  const messages = [
    ...takeMessages(console.error),
    ...takeMessages(console.warn).filter((message) => !KNOWN_WARNINGS.test(message)),
  ];
  if (messages.length > 0) throw new Error(`Unexpected console output:\n${messages.join('\n\n')}`);
});
