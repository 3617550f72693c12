import Trash2 from 'lucide-react-native/icons/trash-2';
import { memo, useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { HighlightCard } from '@/components/HighlightCard';
import { Icon } from '@/components/Icon';
import type { Highlight } from '@/data/schemas';
import { colors } from '@/theme/colors';
import { radii, spacing } from '@/theme/layout';

import { useDeleteHighlight } from './useDeleteHighlight';

/** Releasing the card beyond this distance deletes it. */
const DELETE_DISTANCE = 92;

function renderDeleteIndicator() {
  return (
    <View style={styles.indicator}>
      <View style={styles.icon}>
        <Icon icon={Trash2} color="danger" size={22} />
      </View>
    </View>
  );
}

interface DeletableHighlightProps {
  highlight: Highlight;
  onOpen(highlightId: string): void;
}

export const DeletableHighlight = memo(function DeletableHighlight(props: DeletableHighlightProps) {
  const { highlight, onOpen } = props;
  const { t } = useTranslation();
  const deleteHighlight = useDeleteHighlight();
  const swipeableRef = useRef<SwipeableMethods>(null);

  // The list recycles this view for the next highlight, which must not inherit the swipe.
  useLayoutEffect(() => swipeableRef.current?.reset(), [highlight.id]);

  async function handleDelete() {
    await deleteHighlight(highlight.id);
    // Also after a success: unlike `reset`, this makes the recycled card take taps again.
    swipeableRef.current?.close();
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      renderRightActions={renderDeleteIndicator}
      rightThreshold={DELETE_DISTANCE}
      overshootRight={false}
      onSwipeableWillOpen={handleDelete}
      containerStyle={styles.container}
    >
      <HighlightCard
        highlight={highlight}
        onPress={() => onOpen(highlight.id)}
        accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
        onAccessibilityAction={({ nativeEvent }) => {
          if (nativeEvent.actionName === 'delete') void handleDelete();
        }}
      />
    </ReanimatedSwipeable>
  );
});

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, marginBottom: 10 },
  indicator: { flex: 1, paddingHorizontal: spacing.lg },
  icon: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: (DELETE_DISTANCE - 22) / 2,
    borderRadius: radii.card,
    backgroundColor: colors.dangerSurface,
  },
});
