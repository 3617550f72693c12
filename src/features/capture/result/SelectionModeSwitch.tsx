import Pointer from 'lucide-react-native/icons/pointer';
import TextCursor from 'lucide-react-native/icons/text-cursor';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { useSetting, useUpdateSettings } from '@/state/useSettings';
import { colors } from '@/theme/colors';
import { surfaces } from '@/theme/surfaces';

import { useCaptureStore } from '../captureStore';

const MODES = [
  { mode: 'drag', icon: TextCursor, labelKey: 'result.dragMode' },
  { mode: 'sentence', icon: Pointer, labelKey: 'result.sentenceMode' },
] as const;

export function SelectionModeSwitch() {
  const { t } = useTranslation();
  const captureStore = useCaptureStore();
  const currentMode = useSetting('selectionMode');
  const updateSettings = useUpdateSettings();

  function changeMode(selectionMode: typeof currentMode) {
    if (selectionMode === currentMode) return;
    captureStore.getState().setSelection(null);
    updateSettings({ selectionMode });
  }

  return (
    <View role="radiogroup" style={[surfaces.control, styles.group]}>
      {MODES.map(({ mode, icon, labelKey }) => (
        <IconButton
          key={mode}
          icon={icon}
          label={t(labelKey)}
          role="radio"
          aria-checked={mode === currentMode}
          color={mode === currentMode ? 'accent' : 'textSecondary'}
          style={mode === currentMode && styles.current}
          onPress={() => changeMode(mode)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', overflow: 'hidden', backgroundColor: colors.background },
  current: {
    backgroundColor: colors.surfaceRaised,
    borderBottomColor: colors.accent,
    borderBottomWidth: 2,
    paddingTop: 2,
  },
});
