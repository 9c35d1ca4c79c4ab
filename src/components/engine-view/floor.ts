import { CircleGeometry, Mesh, ShaderMaterial } from 'three';

import type { Framing } from './framing';

const FLOOR = new ShaderMaterial({
  transparent: true,
  depthWrite: false,
  vertexShader: /* glsl */ `
    varying vec2 spot;
    varying vec4 clip;
    void main() {
      spot = position.xz;
      gl_Position = clip = projectionMatrix * modelViewMatrix * vec4(position, 1.0);
    }`,
  fragmentShader: /* glsl */ `
    varying vec2 spot;
    varying vec4 clip;
    void main() {
      float shadow = 1.0 - smoothstep(0.1, 0.62, length(spot * vec2(1.7, 1.0)));
      float pool = max(0.7 - 0.7 * smoothstep(0.2, 1.0, length(spot)), 0.9 * shadow);
      vec2 inView = 1.0 - smoothstep(0.75, 1.0, abs(clip.xy / clip.w));
      gl_FragColor = vec4(vec3(0.17, 0.19, 0.22) * (1.0 - shadow), pool * inView.x * inView.y);
    }`,
});

/** A pool of light under the engine, with its contact shadow. It fades out before the view's edges. */
export function floorUnder({ centre, floorY, halfWidth }: Framing): Mesh {
  const floor = new Mesh(new CircleGeometry(1, 24).rotateX(-Math.PI / 2), FLOOR);
  floor.position.copy(centre).setY(floorY);
  floor.scale.setScalar(1.35 * halfWidth);
  floor.renderOrder = -1;
  return floor;
}
