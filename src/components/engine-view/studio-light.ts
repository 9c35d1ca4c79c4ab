import { type Data3DTexture, Vector3, Vector4, type WebGLProgramParametersWithUniforms } from 'three';

import type { Occlusion } from './occlusion';

/**
 * The studio as a function of direction from the camera: a softbox overhead, a warm strip, a cool strip, a weak fill
 * low on the left, and a dark floor. Rough surfaces see wider, dimmer lights. It stands in for an environment map,
 * whose floating-point render targets not every phone has.
 */
const STUDIO = /* glsl */ `
  uniform mediump sampler3D metal;
  uniform vec3 gridFrom, gridSize;
  uniform float gridCell;
  uniform vec4 fire;

  vec3 studio(vec3 d, float rough) {
    float soft = 0.04 + 0.75 * rough * rough + 0.15 * rough;
    float dimming = 1.0 / (1.0 + 2.5 * soft);
    float key = smoothstep(0.80 - soft, 0.90 + 0.3 * soft, dot(d, vec3(-0.30, 0.81, 0.50)));
    float warm = smoothstep(0.84 - soft, 0.97 + 0.3 * soft, dot(d, vec3(0.92, 0.05, 0.39)));
    float cool = smoothstep(0.80 - soft, 0.92 + 0.3 * soft, dot(d, vec3(-0.78, 0.18, -0.60)));
    float fill = smoothstep(0.45 - soft, 0.95, dot(d, vec3(-0.52, -0.22, 0.82)));
    vec3 room = mix(vec3(0.05), vec3(0.30, 0.32, 0.35), smoothstep(-0.35 - soft, 0.45 + soft, d.y));
    return room + dimming * (key * vec3(4.2) + fill * vec3(0.9, 0.93, 1.0) + warm * vec3(3.2, 2.7, 2.2) + cool * vec3(1.5, 2.1, 3.2));
  }

  vec2 metalAt(vec3 spot, vec3 cells) {
    return texture(metal, (spot + gridCell * cells - gridFrom) / gridSize).rg;
  }

  // The share of the studio's light that gets past the metal in front of a surface and above it.
  float openness(vec3 spot, vec3 facing) {
    return exp(-1.5 * metalAt(spot, 2.1 * facing).r - 2.9 * metalAt(spot, 4.0 * facing + vec3(0.0, 1.5, 0.0)).g);
  }`;

const LIGHTING = /* glsl */ `
  vec3 spot = cameraPosition + (vec4(geometryPosition, 0.0) * viewMatrix).xyz;
  vec3 facing = (vec4(geometryNormal, 0.0) * viewMatrix).xyz;
  vec3 mirrored = reflect(-geometryViewDir, geometryNormal);
  float lit = gridCell > 0.0 ? 0.1 + 1.15 * openness(spot, facing) : 1.0;
  vec3 toFire = (viewMatrix * vec4(fire.xyz - spot, 0.0)).xyz;
  vec3 firelight = fire.w * vec3(1.0, 0.3, 0.03) / (1.0 + dot(toFire, toFire));
  toFire = normalize(toFire);
  radiance += lit * studio(mirrored, material.roughness) + firelight * smoothstep(0.3, 1.0, dot(mirrored, toFire));
  irradiance += 2.4 * lit * studio(geometryNormal, 1.0) + firelight * (1.0 + dot(geometryNormal, toFire));
  totalEmissiveRadiance *= 0.2 + 0.8 * pow2(dot(geometryNormal, geometryViewDir));`;

/** Lights materials. Shade and firelight are uniforms, so that a change of engine compiles no shader. */
export class StudioLight {
  /** Where a flame is, and in w how bright. */
  readonly fire = new Vector4(0, 0, 0, 0);
  private readonly uniforms = {
    metal: { value: null as Data3DTexture | null },
    gridFrom: { value: new Vector3() },
    gridSize: { value: new Vector3() },
    gridCell: { value: 0 },
    fire: { value: this.fire },
  };

  /** A material's `onBeforeCompile`. */
  readonly shine = (shader: WebGLProgramParametersWithUniforms): void => {
    Object.assign(shader.uniforms, this.uniforms);
    shader.fragmentShader = shader.fragmentShader
      .replace('#include <common>', `#include <common>${STUDIO}`)
      .replace('#include <lights_fragment_maps>', LIGHTING);
  };

  shadeBy({ texture, bounds, cell }: Occlusion): void {
    const { metal, gridFrom, gridSize, gridCell } = this.uniforms;
    metal.value = texture;
    gridFrom.value.copy(bounds.min);
    bounds.getSize(gridSize.value);
    gridCell.value = cell;
  }
}
