import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Library from 'lucide-react-native/icons/library';
import ScanText from 'lucide-react-native/icons/scan-text';
import Settings2 from 'lucide-react-native/icons/settings-2';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BottomBar } from '@/components/BottomBar';
import { Icon } from '@/components/Icon';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/layout';
import { surfaces } from '@/theme/surfaces';
import { fontFamilies } from '@/theme/typography';

const TABS = [
  { name: 'Library', icon: Library, labelKey: 'tabs.library', testID: 'library-tab' },
  { name: 'Scan', icon: ScanText, labelKey: 'tabs.scan', testID: 'scan-tab' },
  { name: 'Settings', icon: Settings2, labelKey: 'tabs.settings', testID: 'settings-tab' },
] as const;

/** A label is one word, and has a third of the screen's width. */
const MAX_LABEL_FONT_SCALE = 1.1;

export function TerminalTabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();

  return (
    <BottomBar contentStyle={styles.content}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ name, icon, labelKey, testID }) => {
          const isSelected = state.routes[state.index]?.name === name;
          const color = isSelected ? 'accent' : 'textSecondary';
          return (
            <Pressable
              key={name}
              // VoiceOver announces no role for `tab`.
              role={Platform.OS === 'ios' ? 'button' : 'tab'}
              aria-label={t(labelKey)}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={({ pressed }) => [styles.tab, pressed && surfaces.dimmed]}
              testID={testID}
            >
              {isSelected && <View style={styles.indicator} />}
              <Icon icon={icon} color={color} size={22} />
              <AppText
                preset="small"
                color={color}
                maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
                style={isSelected && styles.selectedLabel}
              >
                {t(labelKey)}
              </AppText>
            </Pressable>
          );
        })}
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 0, paddingTop: 0, paddingBottom: 0 },
  tabs: { flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: spacing.xs, paddingTop: 10 },
  indicator: {
    position: 'absolute',
    top: -1,
    width: 44,
    height: 2,
    backgroundColor: colors.accent,
    boxShadow: `0 0 8px ${colors.accent}`,
  },
  selectedLabel: { fontFamily: fontFamilies.semiBold },
});
