export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radii = { badge: 4, control: 8, card: 10, sheet: 18, round: 999 } as const;

export const TOUCH_TARGET_SIZE = 48;

/** Centers content in a column of readable width on tablets. */
export const centeredColumn = { width: '100%', maxWidth: 680, alignSelf: 'center' } as const;

export const fillParent = { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 } as const;
