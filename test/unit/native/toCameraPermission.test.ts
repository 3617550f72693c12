import { toCameraPermission } from '@/native/camera/toCameraPermission';

test.each([
  ['authorized', 'granted'],
  ['denied', 'denied'],
  ['not-determined', 'not-determined'],
  ['restricted', 'restricted'],
] as const)('maps %s to %s', (status, expected) => {
  expect(toCameraPermission(status)).toBe(expected);
});
