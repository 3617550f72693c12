import { BottomSheetFooter, type BottomSheetFooterProps } from '@gorhom/bottom-sheet';
import { createContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRequiredContext } from '@/lib/useRequiredContext';
import { colors } from '@/theme/colors';

import { BottomBar } from '../BottomBar';

interface Footer {
  content: ReactNode;
  height: number;
  setHeight(height: number): void;
}

/** The library takes the footer as a component type, which must not change between renders. */
export const SheetFooterContext = createContext<Footer | null>(null);

function useFooter(): Footer {
  return useRequiredContext(SheetFooterContext, 'SheetFooterContext');
}

export function SheetFooter(props: BottomSheetFooterProps) {
  const { content, setHeight } = useFooter();

  return (
    <BottomSheetFooter {...props}>
      <View onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
        <BottomBar style={styles.bar}>{content}</BottomBar>
      </View>
    </BottomSheetFooter>
  );
}

/** Ends a sheet's scrollable content, which the footer would otherwise cover. */
export function SheetFooterSpacer() {
  return <View style={{ height: useFooter().height }} />;
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.surfaceRaised, borderTopWidth: 0 },
});
