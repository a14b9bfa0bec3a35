/** A four-point scale. */
export const GAP = { hair: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20 } as const;

export const CORNER = { tag: 6, field: 12, card: 16, sheet: 24, round: 999 } as const;

/** The smallest side of anything that can be tapped. */
export const TOUCH = 44;

/** Around a note's text, in the editor and in every view that takes its place. */
export const TEXT_INSETS = { paddingHorizontal: GAP.xl, paddingVertical: GAP.sm } as const;

export const ROW = { flexDirection: 'row', alignItems: 'center' } as const;
export const CENTERED = { alignItems: 'center', justifyContent: 'center' } as const;
export const COVERING = { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 } as const;
