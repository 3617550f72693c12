import { FlashList } from '@shopify/flash-list';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { listDefaults } from '@/components/listDefaults';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/layout';
import { surfaces } from '@/theme/surfaces';

import licenses from './licenses.json';

export function LicenseList() {
  const insets = useSafeAreaInsets();
  const [expandedName, setExpandedName] = useState<string | null>(null);

  function renderItem({ item }: { item: (typeof licenses)[number] }) {
    const isExpanded = item.name === expandedName;
    return (
      <View style={styles.item}>
        <Pressable
          role="button"
          aria-label={`${item.name}, ${item.license}`}
          aria-expanded={isExpanded}
          onPress={() => setExpandedName(isExpanded ? null : item.name)}
          style={({ pressed }) => [styles.row, pressed && surfaces.pressed]}
        >
          <View style={styles.name}>
            <AppText preset="button">{item.name}</AppText>
            <AppText preset="metadata">{item.license}</AppText>
          </View>
          <Icon icon={isExpanded ? ChevronDown : ChevronRight} size={16} />
        </Pressable>
        {isExpanded && (
          <AppText preset="small" style={styles.text}>
            {item.text}
          </AppText>
        )}
      </View>
    );
  }

  return (
    <FlashList
      {...listDefaults}
      data={licenses}
      keyExtractor={(item) => item.name}
      renderItem={renderItem}
      contentContainerStyle={{ paddingBottom: insets.bottom }}
    />
  );
}

const styles = StyleSheet.create({
  item: { borderBottomColor: colors.border, borderBottomWidth: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  name: { flex: 1 },
  text: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
