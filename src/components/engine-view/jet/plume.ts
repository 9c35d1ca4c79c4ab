import { BackSide, CustomBlending, CylinderGeometry, Mesh, OneFactor, ShaderMaterial, Vector3 } from 'three';

import { Snap } from '@/core/sim/blocks/snapshot/common';
import { TurbofanSnap } from '@/core/sim/blocks/snapshot/turbofan';

const LONGEST_M = 7;
const WIDEST_M = 0.8;

const VERTEX = /* glsl */ `
  varying vec3 spot;
  void main() {
    spot = position;
    gl_Position = projectionMatrix * modelViewMatrix * vec4(position, 1.0);
  }`;

// The nozzle's exit is at the origin, and the jet runs towards −z.
const FRAGMENT = /* glsl */ `
  uniform vec3 eye;
  uniform float radius, reach, cell, heat, haze, drift;
  varying vec3 spot;
  const int STEPS = 18;

  vec3 emission(vec3 p) {
    float x = -p.z, along = x / reach;
    if (x < 0.0 || along > 1.0) return vec3(0.0);
    float eddy = sin(5.1 * x - drift + 7.0 * p.x) * sin(3.3 * x - 0.73 * drift + 9.0 * p.y);
    float phase = cell > 0.0 ? fract(x / cell) : 0.0;
    float swell = cell > 0.0 ? 0.07 * cos(6.283 * phase - 0.9) : 0.0;
    float r = length(p.xy) / (radius * (1.0 + swell - 0.55 * along * along + 0.3 * along * eddy));
    float fade = (1.0 - along) * (1.0 - along);
    float sheath = (1.0 - smoothstep(0.7, 1.15, r)) * (0.35 + 0.65 * r);
    // Gas is compressed, and so glows again, behind the shock that ends each cell.
    float knot = length(vec2((phase - 0.55) * (phase < 0.55 ? 5.0 : 2.3), 1.5 * r)) + 0.8 * r * abs(phase - 0.55);
    float diamond = cell > 0.0 ? pow(max(1.0 - knot, 0.0), 1.5) : 0.0;
    vec3 flame = mix(vec3(1.9, 0.62, 0.14), vec3(0.3, 0.3, 1.3), smoothstep(0.05, 0.75, along + 0.3 * r * r));
    return fade * (sheath * (heat * flame + haze * vec3(0.3, 0.36, 0.45) * (1.0 + 0.8 * eddy))
      + diamond * (heat * vec3(13.0, 7.0, 3.6) + haze * vec3(1.0, 1.3, 2.0)));
  }

  void main() {
    vec3 ray = normalize(spot - eye);
    // March only where the ray is inside the cylinder that holds the jet.
    float a = max(dot(ray.xy, ray.xy), 1e-4), b = dot(eye.xy, ray.xy) / a, bound = 1.3 * radius;
    float halfChord = b * b - (dot(eye.xy, eye.xy) - bound * bound) / a;
    if (halfChord <= 0.0) discard;
    float exitT = -eye.z / ray.z, endT = (-reach - eye.z) / ray.z;
    float from = max(-b - sqrt(halfChord), min(exitT, endT)), to = min(-b + sqrt(halfChord), max(exitT, endT));
    float stride = max(to - from, 0.0) / float(STEPS);
    vec3 light = vec3(0.0);
    for (int i = 0; i < STEPS; i++) light += emission(eye + ray * (from + stride * (float(i) + 0.5)));
    light = 1.0 - exp(-2.2 * stride * light);
    gl_FragColor = vec4(light, max(light.r, max(light.g, light.b)));
  }`;

const UNIFORMS = {
  eye: { value: new Vector3() },
  radius: { value: 0 },
  reach: { value: 1 },
  cell: { value: 0 },
  heat: { value: 0 },
  haze: { value: 0 },
  drift: { value: 0 },
};

const GLOWING_GAS = new ShaderMaterial({
  uniforms: UNIFORMS,
  vertexShader: VERTEX,
  fragmentShader: FRAGMENT,
  side: BackSide,
  transparent: true,
  depthWrite: false,
  blending: CustomBlending,
  blendSrc: OneFactor,
  blendDst: OneFactor,
});

/** The jet as a glowing volume. Its length, colour and shock cells are the run's. */
export class Plume extends Mesh<CylinderGeometry, ShaderMaterial> {
  constructor() {
    super(
      new CylinderGeometry(WIDEST_M, WIDEST_M, LONGEST_M, 12)
        .rotateX(Math.PI / 2)
        .translate(0, 0, -LONGEST_M / 2),
      GLOWING_GAS,
    );
    this.onBeforeRender = (_renderer, _scene, camera) =>
      void this.worldToLocal(UNIFORMS.eye.value.copy(camera.position));
  }

  follow(snapshot: Float64Array, aheadS: number): void {
    const { radius, reach, cell, heat, haze, drift } = UNIFORMS;
    const velocityMS = snapshot[TurbofanSnap.JetVelocityMS];
    const totalK = snapshot[TurbofanSnap.JetTemperatureK];
    radius.value = snapshot[TurbofanSnap.NozzleDiameterM] / 2;
    // A jet's core is about four diameters long when slow, and lengthens with its speed.
    reach.value = Math.min(2 * radius.value * (2.5 + velocityMS / 190), LONGEST_M);
    cell.value = snapshot[TurbofanSnap.ShockCellM];
    heat.value = Math.min(Math.max((totalK - 1000) / 1000, 0), 1.1) ** 0.8;
    haze.value = Math.min((velocityMS / 700) * (totalK / 900), 1) * 0.3;
    drift.value = ((snapshot[Snap.TimeS] + aheadS) * 70) % (200 * Math.PI);
    this.visible = velocityMS > 40;
  }
}
