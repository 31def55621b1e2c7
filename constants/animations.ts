export const FADE_DURATION_MS = 125;
export const MOVE_DURATION_MS = 200;
/** How long a ticked row stays in position before it leaves. */
export const ROW_EXIT_DELAY_MS = 250;
export const UNDO_DURATION_MS = 4000;
