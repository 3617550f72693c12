import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { SheetEntry } from '@/state/sheetStore';
import { useStores } from '@/state/stores';
import { useSheets } from '@/state/useSheets';
import { fillParent } from '@/theme/layout';

import { SheetContext } from './SheetContext';

function SheetLayer({ sheet, isTopmost }: { sheet: SheetEntry; isTopmost: boolean }) {
  const { closeSheet } = useSheets();
  const { name, isClosing, element } = sheet;
  const handle = useMemo(
    () => ({ isClosing, closeSheet: () => closeSheet(name) }),
    [isClosing, closeSheet, name],
  );

  return (
    <View
      style={[styles.layer, isClosing && styles.closing]}
      aria-hidden={!isTopmost}
      collapsable={false}
    >
      <SheetContext value={handle}>{element}</SheetContext>
    </View>
  );
}

/** Renders the open sheets above `children`, and exposes only the top layer to screen readers. */
export function SheetStack({ children }: { children: ReactNode }) {
  const sheets = useStore(useStores().sheetStore, (state) => state.sheets);
  const topSheet = sheets.findLast((sheet) => !sheet.isClosing);

  return (
    <>
      <View style={styles.screens} aria-hidden={topSheet !== undefined} collapsable={false}>
        {children}
      </View>
      {sheets.map((sheet) => (
        <SheetLayer key={sheet.key} sheet={sheet} isTopmost={sheet === topSheet} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
  layer: fillParent,
  closing: { pointerEvents: 'none' },
});
