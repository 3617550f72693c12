import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { ChoiceRow } from '@/components/ChoiceRow';
import { OptionRow } from '@/components/OptionRow';
import { Sheet } from '@/components/sheet/Sheet';
import type { Settings } from '@/state/settingsStore';
import { useSetting, useUpdateSettings } from '@/state/useSettings';
import { useSheets } from '@/state/useSheets';

interface ChoiceSettingRowProps<Key extends keyof Settings> {
  settingKey: Key;
  icon: LucideIcon;
  label: string;
  choices: { value: Settings[Key]; label: string; detail?: string }[];
  testID: string;
}

/** Shows a setting's value, and opens a sheet with its choices. */
export function ChoiceSettingRow<Key extends keyof Settings>({
  settingKey,
  choices,
  ...props
}: ChoiceSettingRowProps<Key>) {
  const { openSheet, closeSheet } = useSheets();
  const updateSettings = useUpdateSettings();
  const currentValue = useSetting(settingKey);

  function openChoices() {
    openSheet(
      settingKey,
      <Sheet title={props.label}>
        <View role="radiogroup">
          {choices.map(({ value, label, detail }) => (
            <ChoiceRow
              key={label}
              label={label}
              detail={detail}
              isChecked={value === currentValue}
              onPress={() => {
                closeSheet(settingKey);
                updateSettings({ [settingKey]: value });
              }}
            />
          ))}
        </View>
      </Sheet>,
    );
  }

  return (
    <OptionRow
      {...props}
      value={choices.find(({ value }) => value === currentValue)?.label}
      onPress={openChoices}
    />
  );
}
