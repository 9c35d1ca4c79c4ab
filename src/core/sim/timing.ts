/** The rate of the sound that leaves the kernel. */
export const SAMPLE_RATE_HZ: i32 = 48000;

/** The kernel advances in whole ticks. Controls, controllers and slow states move once a tick. */
export const TICK_S: f64 = 0.001;
export const FRAMES_PER_TICK: i32 = 48;

/** The gas path, the crank and every sound source take this many steps in a tick: 24 kHz. */
export const STEPS_PER_TICK: i32 = 24;
export const STEP_S: f64 = 1.0 / 24000.0;

/** A shaft and its load exchange torque this many times in a tick: 2 kHz. */
export const COUPLINGS_PER_TICK: i32 = 2;
export const COUPLING_S: f64 = 0.0005;

/** The most frames that one call to `render` can fill. */
export const MAX_BLOCK_FRAMES: i32 = 4096;
