import { type BufferGeometry, PlaneGeometry } from 'three';

import { around } from '../solids';
import type { Row } from './shapes';

/** One cambered blade, along y. It twists from the shaft's direction at its root towards the direction of turning at its tip. */
function blade([z, hub, tip, count]: Row): BufferGeometry {
  const span = tip - hub;
  const chord = Math.min(0.42 * span + 0.015, (8 * tip) / count);
  const shape = span > 0.25 ? new PlaneGeometry(1, 1, 4, 8) : new PlaneGeometry(1, 1, 2, 1);
  const points = shape.attributes.position;
  for (let i = 0; i < points.count; i++) {
    const [across, up] = [points.getX(i), points.getY(i) + 0.5];
    const [radius, staggerRad] = [hub + span * up, 0.4 + 0.65 * up];
    const along = across * chord * (0.9 + 0.3 * up);
    const round =
      (along * Math.sin(staggerRad) + chord * (0.3 * across * across - 0.5 * up * (1 - up))) / radius;
    points.setXYZ(i, -radius * Math.sin(round), radius * Math.cos(round), z + along * Math.cos(staggerRad));
  }
  shape.computeVertexNormals();
  return shape;
}

export const blades = (row: Row): BufferGeometry => around(row[3], blade(row));
