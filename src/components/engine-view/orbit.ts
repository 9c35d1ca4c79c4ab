import { frames } from '@/components/frames/use-frames';
import { clamp } from '@/core/sim/math';

import type { CameraOffset } from './framing';

const RAD_PER_POINT = 0.01;

/** Where the user has moved the camera to, from where each model would have it. */
export class Orbit implements CameraOffset {
  /** Counts the moves. */
  moves = 0;
  polarRad = 0;
  azimuthRad = 0;
  zoom = 1;

  drag(across: number, down: number): void {
    this.azimuthRad -= across * RAD_PER_POINT;
    this.polarRad = clamp(this.polarRad - down * RAD_PER_POINT, -0.95, 0.3);
    this.moved();
  }

  pinch(ratio: number): void {
    this.zoom = clamp(this.zoom * ratio, 0.6, 3);
    this.moved();
  }

  private moved(): void {
    this.moves++;
    frames.request();
  }
}
