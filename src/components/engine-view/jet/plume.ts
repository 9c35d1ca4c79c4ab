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
    float diamond = cell > 0.0 ? smoothstep(0.0, 0.3, 0.8 * (1.0 - abs(phase - 0.62) * 2.9) - r) : 0.0;
    vec3 flame = mix(vec3(1.5, 0.5, 0.12), vec3(0.45, 0.32, 1.25), smoothstep(0.02, 0.5, along));
    return fade * (sheath * (heat * flame + haze * vec3(0.3, 0.36, 0.45) * (1.0 + 0.8 * eddy))
      + diamond * (heat * vec3(7.0, 4.0, 1.9) + haze * vec3(1.0, 1.3, 2.0)));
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

const uniformsOf = (): Record<'radius' | 'reach' | 'cell' | 'heat' | 'haze' | 'drift', { value: number }> & {
  eye: { value: Vector3 };
} => ({
  eye: { value: new Vector3() },
  radius: { value: 0 },
  reach: { value: 1 },
  cell: { value: 0 },
  heat: { value: 0 },
  haze: { value: 0 },
  drift: { value: 0 },
});

/** The jet as a glowing volume. Its length, colour and shock cells are the run's. */
export class Plume extends Mesh<CylinderGeometry, ShaderMaterial> {
  private readonly uniforms = uniformsOf();

  constructor() {
    super(
      new CylinderGeometry(WIDEST_M, WIDEST_M, LONGEST_M, 12)
        .rotateX(Math.PI / 2)
        .translate(0, 0, -LONGEST_M / 2),
    );
    this.material = new ShaderMaterial({
      uniforms: this.uniforms,
      vertexShader: VERTEX,
      fragmentShader: FRAGMENT,
      side: BackSide,
      transparent: true,
      depthWrite: false,
      blending: CustomBlending,
      blendSrc: OneFactor,
      blendDst: OneFactor,
    });
    this.onBeforeRender = (_renderer, _scene, camera) =>
      void this.worldToLocal(this.uniforms.eye.value.copy(camera.position));
  }

  follow(snapshot: Float64Array, aheadS: number): void {
    const { radius, reach, cell, heat, haze, drift } = this.uniforms;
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
