export const SPACING = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 };
export const RADIUS = { chip: 8, tile: 12, card: 16, hero: 24, full: 999 };
export const BORDER_WIDTH = 1.5;
export const CONTROL_HEIGHT = 52;
export const MIN_TOUCH_SIZE = 44;
