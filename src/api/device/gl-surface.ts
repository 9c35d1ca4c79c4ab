/**
 * How many frames to draw once a 3D view has a new size. expo-gl replaces its buffers on another thread, some time
 * after the layout and with no event, so a single frame could land in the old ones and leave a still scene blank.
 */
export const FRAMES_TO_RESIZE = 30;
