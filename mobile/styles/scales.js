export const SPACE = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const RADIUS = { badge: 6, control: 8, card: 10, sheet: 20, pill: 999 };

/** The least height of what is tapped, sized for a gloved thumb. */
export const TARGET = { min: 44, field: 48, button: 52, answer: 56 };
