/** A row is lifted after this time. */
export const LONG_PRESS_MS = 300;

/**
 * The list's drag gesture then takes over and cancels the press. The press is timed on the
 * JavaScript thread, so the margin covers a few late frames.
 */
export const DRAG_ACTIVATION_MS = LONG_PRESS_MS + 80;
