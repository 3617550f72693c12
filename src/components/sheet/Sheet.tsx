import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { StyleSheet, View } from 'react-native';

import { useFocusedInputScroll } from '@/lib/useFocusedInputScroll';
import { spacing } from '@/theme/layout';

import { AppText } from '../AppText';
import { SheetFooterSpacer } from './SheetFooter';
import { SheetFrame, type SheetFrameProps } from './SheetFrame';

/** A titled sheet that is as tall as its content. Open it with `useSheets`. */
export function Sheet({ title, children, ...props }: SheetFrameProps & { title: string }) {
  const { scrollRef, contentProps } = useFocusedInputScroll();

  return (
    <SheetFrame {...props}>
      <BottomSheetScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
        <View {...contentProps} style={styles.content}>
          <AppText preset="terminal" role="heading">
            {title}
          </AppText>
          {children}
        </View>
        <SheetFooterSpacer />
      </BottomSheetScrollView>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs, gap: spacing.md },
});
