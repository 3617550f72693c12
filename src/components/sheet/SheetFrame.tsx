import BottomSheet from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode, type RefObject } from 'react';
import {
  BackHandler,
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
  TextInput,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SHEET_ANIMATION_MS } from '@/state/sheetStore';
import { colors } from '@/theme/colors';
import { centeredColumn, radii, spacing } from '@/theme/layout';

import { SheetBackdrop } from './SheetBackdrop';
import { useCurrentSheet } from './SheetContext';
import { SheetFooter, SheetFooterContext } from './SheetFooter';

const ANIMATION_CONFIG = { duration: SHEET_ANIMATION_MS };

function SheetHandle() {
  return <View style={styles.handle} />;
}

export interface SheetFrameProps {
  /** Stays visible above the keyboard. */
  footer?: ReactNode;
  /** Gets the focus once the sheet has opened, so that the keyboard does not race it. */
  initialFocusRef?: RefObject<TextInput | null>;
  /** Runs in place of closing on Back and on the backdrop, and turns dragging down off. */
  onCloseAttempt?: () => void;
  children: ReactNode;
}

/** The bottom sheet around one of the library's scrollable components. */
export function SheetFrame({ footer, initialFocusRef, onCloseAttempt, children }: SheetFrameProps) {
  const { isClosing, closeSheet } = useCurrentSheet();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const sheetRef = useRef<BottomSheet>(null);
  const hasOpened = useRef(false);
  const [footerHeight, setFooterHeight] = useState(0);
  const requestClose = onCloseAttempt ?? closeSheet;

  const handleBackPress = useEffectEvent(() => {
    requestClose();
    return true;
  });

  useEffect(() => {
    if (isClosing) {
      sheetRef.current?.close();
    } else if (Platform.OS === 'android') {
      // The listener that was added last runs first, and it belongs to the topmost sheet.
      const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
        handleBackPress(),
      );
      return () => subscription.remove();
    }
  }, [isClosing]);

  function handleIndexChange(index: number) {
    if (index < 0 || hasOpened.current) return;
    hasOpened.current = true;
    // The user may already have tapped another field.
    if (!TextInput.State.currentlyFocusedInput()) initialFocusRef?.current?.focus();
  }

  return (
    <SheetFooterContext
      value={{ content: footer, height: footerHeight, setHeight: setFooterHeight }}
    >
      <SheetBackdrop onPress={requestClose} />
      <BottomSheet
        ref={sheetRef}
        // Otherwise the sheet is one element, and screen readers cannot reach its children.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animationConfigs={ANIMATION_CONFIG}
        enablePanDownToClose={!onCloseAttempt}
        keyboardBlurBehavior="restore"
        topInset={insets.top + spacing.sm}
        onChange={handleIndexChange}
        onClose={closeSheet}
        handleComponent={SheetHandle}
        backgroundComponent={null}
        footerComponent={SheetFooter}
        style={[
          styles.sheet,
          { marginHorizontal: Math.max(0, (width - centeredColumn.maxWidth) / 2) },
        ]}
      >
        {children}
      </BottomSheet>
    </SheetFooterContext>
  );
}

const styles = StyleSheet.create({
  sheet: {
    backgroundColor: colors.surfaceRaised,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    boxShadow: `0 -1px 0 ${colors.controlBorder}`,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: 10,
    borderRadius: radii.round,
    backgroundColor: colors.controlBorder,
  },
});
