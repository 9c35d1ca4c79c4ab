import { type Camera } from 'three';

import { frames } from '@/components/frames/use-frames';
import { clamp, RAD_PER_DEG } from '@/core/sim/math';

import type { Framing } from './framing';

export const FOV_DEG = 24;
const RAD_PER_POINT = 0.01;

/** Where the user has moved the camera to, from where each model would have it. */
export class Orbit {
  /** Counts the moves. */
  moves = 0;
  private polarRad = 0;
  private azimuthRad = 0;
  private zoom = 1;

  drag(across: number, down: number): void {
    this.azimuthRad -= across * RAD_PER_POINT;
    this.polarRad = clamp(this.polarRad - down * RAD_PER_POINT, -0.95, 0.3);
    this.moved();
  }

  pinch(ratio: number): void {
    this.zoom = clamp(this.zoom * ratio, 0.6, 3);
    this.moved();
  }

  aim(
    camera: Camera,
    { centre, halfWidth, halfHeight, polarRad, azimuthRad }: Framing,
    aspect: number,
  ): void {
    const distance =
      Math.max(halfHeight, halfWidth / aspect) / Math.tan((FOV_DEG / 2) * RAD_PER_DEG) / this.zoom +
      0.15 * halfWidth;
    camera.position
      .setFromSphericalCoords(distance, polarRad + this.polarRad, azimuthRad + this.azimuthRad)
      .add(centre);
    camera.lookAt(centre);
  }

  private moved(): void {
    this.moves++;
    frames.request();
  }
}
