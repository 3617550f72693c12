import { resolve } from 'node:path';

import { evaluatePage } from './evaluatePage';
import { formatReport } from './formatReport';
import { CorpusError, readCorpus } from './readCorpus';

const USAGE =
  'Usage: npm run evaluate -- <directory>\n' +
  'The directory holds one subdirectory per page, with recognition.json and expected.json.';

function evaluateCorpus(directory: string | undefined): void {
  if (directory === undefined) throw new CorpusError('No directory was given.');
  // npm runs scripts in the project's root, and keeps the caller's directory in INIT_CWD.
  const pages = readCorpus(resolve(process.env.INIT_CWD ?? '.', directory)).map(evaluatePage);
  console.log(formatReport(pages));
  if (!pages.every((page) => page.isShuffleInvariant && page.keepsEveryCharacter)) {
    process.exitCode = 1;
  }
}

try {
  evaluateCorpus(process.argv[2]);
} catch (error) {
  if (!(error instanceof CorpusError)) throw error;
  console.error(`${error.message}\n${USAGE}`);
  process.exitCode = 2;
}
