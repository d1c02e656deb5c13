export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const radius = { panel: 8, card: 12, sheet: 16, pill: 999 } as const;

/** The least height and width of anything that can be tapped. */
export const TOUCH_TARGET = 44;

/** Limits of the system font scale, for text in fixed bars and for single-line controls. */
export const maxFontScale = { bar: 1.2, control: 1.5 } as const;

/** How wide a screen's content may grow. */
export const contentWidth = { readable: 760, wide: 1200, full: '100%' } as const;

/** Window widths at which the layout changes. */
export const breakpoint = { rail: 768, sidebar: 900, twoPanes: 1080 } as const;

/** Room at the end of a list, so that its last row clears the floating button. */
export const FAB_CLEARANCE = 96;

export const CARD_SHADOW = '0 1px 3px rgba(0, 0, 0, 0.18)';
