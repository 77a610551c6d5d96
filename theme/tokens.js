export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 };

export const radius = { field: 10, card: 12, hero: 16, sheet: 20, round: 999 };

/** Minimum width and height of a control, in points. */
export const MIN_TARGET_SIZE = 44;
