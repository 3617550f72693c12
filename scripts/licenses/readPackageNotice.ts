import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { LicenseNotice } from './LicenseNotice';
import { readLicenseText } from './readLicenseText';

interface PackageManifest {
  name: string;
  license: string;
  author?: string | { name: string };
}

/** Some packages declare a license and publish no license file. */
function buildDeclaredLicenseText({ name, license, author }: PackageManifest): string {
  const authorName = typeof author === 'string' ? author.replace(/\s*[<(].*/, '') : author?.name;
  return `Copyright (c) ${authorName || `the ${name} authors`}\n\n${readLicenseText(license)}`;
}

export function readPackageNotice(packageDirectory: string): LicenseNotice {
  const readFile = (name: string) => readFileSync(path.join(packageDirectory, name), 'utf8');
  const manifest: PackageManifest = JSON.parse(readFile('package.json'));
  const licenseFile = readdirSync(packageDirectory).find((name) => /^licen[cs]e/i.test(name));
  const text = licenseFile ? readFile(licenseFile) : buildDeclaredLicenseText(manifest);

  if (manifest.name === 'jszip') {
    // jszip offers MIT or GPL, and its file holds both texts. The app takes MIT.
    return { name: 'jszip', license: 'MIT', text: text.slice(0, text.indexOf('GPL version 3\n')) };
  }
  return { name: manifest.name, license: manifest.license, text };
}
