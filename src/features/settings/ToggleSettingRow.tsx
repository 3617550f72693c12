import type { LucideIcon } from 'lucide-react-native';

import { OptionRow } from '@/components/OptionRow';
import { useSetting, useUpdateSettings } from '@/state/useSettings';

interface ToggleSettingRowProps {
  settingKey: 'scanlines' | 'exportIncludeNotes' | 'exportIncludePages';
  icon: LucideIcon;
  label: string;
  testID: string;
}

export function ToggleSettingRow({ settingKey, ...props }: ToggleSettingRowProps) {
  const isOn = useSetting(settingKey);
  const updateSettings = useUpdateSettings();
  return (
    <OptionRow {...props} isOn={isOn} onPress={() => updateSettings({ [settingKey]: !isOn })} />
  );
}
