export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { small: 14, control: 20, card: 24, sheet: 32, pill: 999 } as const;

export const SCREEN_MARGIN = SPACING.lg;
export const TOUCH_TARGET_SIZE = 48;
export const PRIMARY_BUTTON_HEIGHT = 64;
export const ROW_HEIGHT = 56;
export const SELECTION_BORDER_WIDTH = 2;
