import {
  Box2,
  type Box3,
  type BufferGeometry,
  type Camera,
  Matrix4,
  Object3D,
  Vector2,
  Vector3,
} from 'three';

import { RAD_PER_DEG } from '@/core/sim/math';

/** How the camera should first see a model. */
export interface Framing {
  centre: Vector3;
  /** Half the width and height that must be in view. */
  halfWidth: number;
  halfHeight: number;
  floorY: number;
  polarRad: number;
  azimuthRad: number;
}

export interface CameraOffset {
  polarRad: number;
  azimuthRad: number;
  zoom: number;
}

export const CAMERA = { fov: 24, near: 0.5, far: 200 };
/** The camera stands about this many of a model's diagonals away. */
const USUAL_DISTANCE = 1.7;
const MARGIN = 1.07;
const VERTICES_APART = 7;

/** Centres solids, and fits them closely, as they look in perspective from one direction. */
export function framingOf(
  solids: BufferGeometry[],
  bounds: Box3,
  polarRad: number,
  azimuthRad: number,
): Framing {
  const middle = bounds.getCenter(new Vector3());
  const distance = USUAL_DISTANCE * bounds.getSize(new Vector3()).length();
  const eye = new Vector3().setFromSphericalCoords(1, polarRad, azimuthRad);
  const fromView = new Matrix4().lookAt(eye, new Vector3(), Object3D.DEFAULT_UP).setPosition(middle);
  const toView = fromView.clone().invert();
  const [seen, point, flat] = [new Box2(), new Vector3(), new Vector2()];
  for (const { attributes } of solids)
    for (let i = 0; i < attributes.position.count; i += VERTICES_APART) {
      point.fromBufferAttribute(attributes.position, i).applyMatrix4(toView);
      seen.expandByPoint(flat.copy(point).multiplyScalar(distance / (distance - point.z)));
    }
  const [halfWidth, halfHeight] = seen.getSize(flat).multiplyScalar(MARGIN / 2);
  const centre = new Vector3(...seen.getCenter(flat)).applyMatrix4(fromView);
  return { centre, halfWidth, halfHeight, floorY: bounds.min.y, polarRad, azimuthRad };
}

export function aim(camera: Camera, framing: Framing, aspect: number, offset: CameraOffset): void {
  const { centre, halfWidth, halfHeight, polarRad, azimuthRad } = framing;
  const distance =
    Math.max(halfHeight, halfWidth / aspect) / Math.tan((CAMERA.fov / 2) * RAD_PER_DEG) / offset.zoom +
    0.15 * halfWidth;
  camera.position
    .setFromSphericalCoords(distance, polarRad + offset.polarRad, azimuthRad + offset.azimuthRad)
    .add(centre);
  camera.lookAt(centre);
}
