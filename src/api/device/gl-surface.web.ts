/** A browser's canvas has its new size at once. */
export const FRAMES_TO_RESIZE = 1;
