import { useState } from 'react';

import { type DeviceState, setDeviceState, useDeviceState } from '../deviceState';
import { DeviceControls } from './DeviceControls';
import { PageChooser } from './PageChooser';

export function Preview() {
  const { database } = useDeviceState();
  const [launchCount, setLaunchCount] = useState(0);

  function relaunchApp(changes: Partial<DeviceState>) {
    setDeviceState(changes);
    setLaunchCount(launchCount + 1);
  }

  return (
    <>
      <div className="phone">
        {/* The app opens its database at launch, so a change of `database` relaunches it too. */}
        <iframe key={`${launchCount}-${database}`} title="QuoteROM" src="app.html" />
      </div>
      <aside className="panel" aria-label="Preview controls">
        <header>
          <h1>QuoteROM</h1>
          <p>The phone app, with real text recognition and SQLite. Exports arrive as downloads.</p>
        </header>
        <PageChooser />
        <DeviceControls />
        <footer>
          <button onClick={() => relaunchApp({})}>Relaunch</button>
          <button onClick={() => relaunchApp({ library: 'sample' })}>Sample library</button>
          <button onClick={() => relaunchApp({ library: 'empty', permission: 'not-determined' })}>
            Fresh install
          </button>
        </footer>
      </aside>
    </>
  );
}
