import { Box3, type BufferGeometry, Data3DTexture, LinearFilter, RGFormat, Triangle, Vector3 } from 'three';

const CELLS_ON_DIAGONAL = 56;
/** Empty cells on every side, so that nothing is shaded from beyond the grid. */
const MARGIN = 5;

/** How much metal there is about each point of a model: close by in red, and farther off in green. */
export interface Occlusion {
  texture: Data3DTexture;
  bounds: Box3;
  cell: number;
}

/** The area of surface in each cell, in cells. */
function areas(solids: BufferGeometry[], origin: Vector3, cell: number, size: Vector3): Float32Array {
  const grid = new Float32Array(size.x * size.y * size.z);
  const [face, point] = [new Triangle(), new Vector3()];
  const corners = [face.a, face.b, face.c];
  for (const { index, attributes } of solids)
    for (let first = 0; first < index!.count; first += 3) {
      for (let i = 0; i < 3; i++)
        corners[i]
          .fromArray(attributes.position.array, 3 * index!.array[first + i])
          .sub(origin)
          .divideScalar(cell);
      const area = face.getArea();
      const samples = Math.ceil(4 * area);
      for (let i = 1; i <= samples; i++) {
        // A golden-ratio lattice covers the triangle evenly.
        point
          .lerpVectors(face.b, face.c, (0.618 * i) % 1)
          .lerp(face.a, 1 - Math.sqrt((i - 0.5) / samples))
          .floor();
        grid[point.x + size.x * (point.y + size.y * point.z)] += area / samples;
      }
    }
  return grid;
}

/** The mean over a cube that reaches `reach` cells each way. */
function blurred(grid: Float32Array, { x, y }: Vector3, reach: number): Float32Array {
  return [1, x, x * y].reduce((from, stride) => {
    const to = new Float32Array(from.length);
    for (let i = 0; i < from.length; i++)
      for (let step = -reach; step <= reach && from[i] > 0; step++)
        to[i + step * stride] += from[i] / (2 * reach + 1);
    return to;
  }, grid);
}

export function occlusionOf(solids: BufferGeometry[], extent: Box3): Occlusion {
  const cell = extent.getSize(new Vector3()).length() / CELLS_ON_DIAGONAL;
  const bounds = extent.clone().expandByScalar(MARGIN * cell);
  const size = bounds.getSize(new Vector3()).divideScalar(cell).ceil();
  bounds.max.copy(bounds.min).addScaledVector(size, cell);

  const near = blurred(
    areas(solids, bounds.min, cell, size).map((area) => Math.min(area, 1)),
    size,
    1,
  );
  const far = blurred(near, size, 2);
  const texels = new Uint8Array(2 * near.length);
  for (let i = 0; i < near.length; i++) {
    texels[2 * i] = 255 * near[i];
    texels[2 * i + 1] = 255 * far[i];
  }
  const texture = new Data3DTexture(texels, size.x, size.y, size.z);
  texture.format = RGFormat;
  texture.minFilter = texture.magFilter = LinearFilter;
  texture.needsUpdate = true;
  return { texture, bounds, cell };
}
