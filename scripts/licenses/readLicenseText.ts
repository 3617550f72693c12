import { readFileSync } from 'node:fs';

/** Reads `assets/licenses/<name>.txt`. */
export function readLicenseText(name: string): string {
  return readFileSync(`assets/licenses/${name}.txt`, 'utf8');
}
