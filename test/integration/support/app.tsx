import { renderAsync, screen } from '@testing-library/react-native';

import { App } from '@/App';

import { device } from './device';
import { settleApp } from './time';

export async function launchApp() {
  await renderAsync(<App services={device} />);
  await settleApp();
}

export async function restartApp() {
  await screen.unmountAsync();
  await launchApp();
}
