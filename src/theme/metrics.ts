export const RADII = { small: 16, medium: 22, large: 28, pill: 999 } as const;

export const DURATIONS_MS = { short: 120, medium: 220, long: 360 } as const;

export const MIN_TOUCH_SIZE = 44;
export const PRESSED_SCALE = 0.98;
export const DISABLED_OPACITY = 0.4;

/** The width of lists, forms and sheets on tablets and desktops. */
export const MAX_CONTENT_WIDTH = 640;

export const MAX_FONT_SCALE = 2;
/** The stage is pinned, so its text follows the system text size only this far. */
export const MAX_STAGE_FONT_SCALE = 1.3;
