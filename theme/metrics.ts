export const GUTTER = 16;
export const CARD_GAP = 12;
export const CARD_RADIUS = 16;
export const CONTROL_RADIUS = 12;
export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 640;
export const TAB_BAR_HEIGHT = 58;
export const FLOATING_BUTTON_SIZE = 56;
/** The height that the tab bar and the floating button cover, above the bottom inset. */
export const TAB_OVERLAY_HEIGHT = TAB_BAR_HEIGHT + CARD_GAP + FLOATING_BUTTON_SIZE;
/** The font scale limit for text in a fixed grid, such as tab labels and calendar days. */
export const GRID_MAX_FONT_SCALE = 1.3;
