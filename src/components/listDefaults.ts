/** Shared by every FlashList. */
export const listDefaults = {
  keyboardDismissMode: 'on-drag',
  keyboardShouldPersistTaps: 'handled',
  indicatorStyle: 'white',
  // Otherwise a row that is inserted at the top starts outside the viewport.
  maintainVisibleContentPosition: { disabled: true },
} as const;
