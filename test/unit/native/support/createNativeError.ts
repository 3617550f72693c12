/** React Native turns a rejected native promise into an `Error` with a `code`. */
export function createNativeError(code: string, message: string): Error {
  return Object.assign(new Error(message), { code });
}
