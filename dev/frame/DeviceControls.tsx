import { type DeviceState, setDeviceState, useDeviceState } from '../deviceState';

interface StateSelectProps<Name extends keyof DeviceState> {
  name: Name;
  label: string;
  /** The label of each value. */
  options: Record<NonNullable<DeviceState[Name]>, string>;
}

/** The app's 13 languages, followed by two that it does not have. */
const LOCALE_TAGS =
  'en-US es-ES fr-FR de-DE it-IT pt-BR nl-NL pl-PL ru-RU tr-TR ja-JP ko-KR zh-Hans zh-Hant sw-KE';

const languageNames = new Intl.DisplayNames('en', {
  type: 'language',
  languageDisplay: 'standard',
});

function getLocaleOptions(currentLocale: string): Record<string, string> {
  const namedTags = LOCALE_TAGS.split(' ').map((tag) => [tag, languageNames.of(tag)]);
  return { [currentLocale]: currentLocale, ...Object.fromEntries(namedTags) };
}

function StateSelect<Name extends keyof DeviceState>(props: StateSelectProps<Name>) {
  const { name, label, options } = props;
  const state = useDeviceState();
  return (
    <label>
      {label}
      <select
        value={state[name]}
        onChange={({ target }) => setDeviceState({ [name]: target.value })}
      >
        {Object.entries<string>(options).map(([value, text]) => (
          <option key={value} value={value}>
            {text}
          </option>
        ))}
      </select>
    </label>
  );
}

export function DeviceControls() {
  const { locale } = useDeviceState();
  return (
    <section className="device">
      <h2>Device</h2>
      <StateSelect
        name="permission"
        label="Permission"
        options={{
          granted: 'Camera allowed',
          'not-determined': 'Not asked yet',
          denied: 'Denied',
          restricted: 'Restricted',
        }}
      />
      <StateSelect
        name="camera"
        label="Camera"
        options={{
          ok: 'Working',
          'no-torch': 'No torch',
          missing: 'No camera',
          'start-fails': 'Fails to start',
          'capture-fails': 'Capture fails',
        }}
      />
      <StateSelect
        name="recognition"
        label="Recognition"
        options={{ ok: 'Working', fails: 'Fails' }}
      />
      <StateSelect name="locale" label="Language" options={getLocaleOptions(locale)} />
      <StateSelect name="disk" label="Disk" options={{ ok: 'Has space', full: 'Full' }} />
      <StateSelect
        name="share"
        label="Share sheet"
        options={{ ok: 'Available', unavailable: 'Unavailable' }}
      />
      <StateSelect
        name="database"
        label="Database"
        options={{
          ok: 'Working',
          slow: 'Slow',
          unopenable: 'Cannot be opened',
          newer: 'From a newer version',
        }}
      />
    </section>
  );
}
