import type { LicenseNotice } from './LicenseNotice';
import { readLicenseText } from './readLicenseText';

const META_COPYRIGHT = 'Copyright (c) Meta Platforms, Inc. and affiliates.';

function createNotice(name: string, license: string, copyright: string): LicenseNotice {
  return { name, license, text: `${copyright}\n\n${readLicenseText(license)}` };
}

/** Components that ship in the app and are not npm packages. */
export const componentNotices: LicenseNotice[] = [
  { name: 'IBM Plex Mono', license: 'OFL-1.1', text: readLicenseText('IBMPlexMono-OFL') },
  { name: 'VT323', license: 'OFL-1.1', text: readLicenseText('VT323-OFL') },
  {
    name: 'React Native template',
    license: 'MIT',
    text: readLicenseText('ReactNativeTemplate-MIT'),
  },
  {
    name: 'SQLite',
    license: 'Public domain',
    text: 'The authors of SQLite have dedicated its code to the public domain.',
  },
  {
    name: 'Google ML Kit (Android)',
    license: 'ML Kit Terms of Service',
    text:
      'On Android, text recognition uses Google ML Kit, under the ML Kit Terms of Service ' +
      '(developers.google.com/ml-kit/terms) and the Google APIs Terms of Service. It runs on ' +
      'this device. QuoteROM has no internet permission, so ML Kit can send nothing.',
  },
  createNotice('Hermes, Yoga, Fresco', 'MIT', META_COPYRIGHT),
  createNotice('fmt', 'MIT', 'Copyright (c) Victor Zverovich and {fmt} contributors'),
  createNotice('fast_float', 'MIT', 'Copyright (c) The fast_float authors'),
  createNotice('double-conversion', 'BSD-3-Clause', 'Copyright (c) the V8 project authors'),
  createNotice('glog', 'BSD-3-Clause', 'Copyright (c) Google Inc.'),
  createNotice('libyuv (Android)', 'BSD-3-Clause', 'Copyright (c) The LibYuv Project Authors'),
  createNotice('SocketRocket (iOS)', 'BSD-3-Clause', 'Copyright (c) Facebook, Inc.'),
  createNotice(
    'AndroidX, Material Components, Kotlin, OkHttp, Okio, Folly, fbjni, SoLoader',
    'Apache-2.0',
    'Copyright (c) The Android Open Source Project, JetBrains s.r.o., Square, Inc., and ' +
      'Meta Platforms, Inc. and affiliates.',
  ),
];
