import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { colors } from '@/theme/colors';
import { spacing } from '@/theme/layout';

import { AppText } from './AppText';
import { Icon } from './Icon';

const NOTE_LINE_COUNT = 4;

/** The user's note at the bottom of a card. */
export function NoteLine({ children }: { children: ReactNode }) {
  return (
    <>
      {/* iOS draws no dashed border on a single side of a view. */}
      <Svg width="100%" height={1} style={styles.divider}>
        <Line x2="100%" stroke={colors.border} strokeWidth={2} strokeDasharray="3 3" />
      </Svg>
      <View style={styles.note}>
        <View style={styles.icon}>
          <Icon icon={MessageSquareText} color="noteText" size={16} />
        </View>
        <AppText
          preset="detail"
          color="noteText"
          numberOfLines={NOTE_LINE_COUNT}
          style={styles.text}
        >
          {children}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  divider: { marginVertical: 2 },
  note: { flexDirection: 'row', gap: spacing.sm },
  icon: { marginTop: 2 },
  text: { flex: 1 },
});
