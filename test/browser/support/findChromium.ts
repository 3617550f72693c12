import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser'];

/** Returns the path of the installed browser. The tests never download one. */
export function findChromium(): string {
  const candidates = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : EXECUTABLE_NAMES;
  for (const candidate of candidates) {
    const executablePath = which.sync(candidate, { nothrow: true });
    if (executablePath) return executablePath;
  }
  throw new Error(
    `The browser tests need Chromium, and found no executable at ${candidates.join(' or ')}. ` +
      'Install it on PATH, or set CHROMIUM_PATH to its executable.',
  );
}
