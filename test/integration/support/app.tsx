import { renderAsync, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { App } from '@/App';

import { device } from './device';
import { settleApp } from './time';

/** React's Profiler calls this once for each commit anywhere in the app. */
export const recordCommit = jest.fn();

export async function launchApp() {
  await renderAsync(
    <Profiler id="app" onRender={recordCommit}>
      <App services={device} />
    </Profiler>,
  );
  await settleApp();
}

export async function restartApp() {
  await screen.unmountAsync();
  await launchApp();
}
