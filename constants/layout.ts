export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { chip: 10, row: 14, control: 16, tile: 20, card: 24, full: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 52;
export const MAX_CONTENT_WIDTH = 640;
