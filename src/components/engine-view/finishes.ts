import {
  Color,
  DoubleSide,
  type Material,
  MeshStandardMaterial,
  type MeshStandardMaterialParameters,
} from 'three';

/**
 * The studio as a function of direction from the camera: a softbox overhead, a warm strip, a cool strip,
 * a weak fill low on the left, and a dark floor. Rough surfaces see wider, dimmer lights. It stands in for an environment map, whose
 * floating-point render targets not every phone has.
 */
const STUDIO = /* glsl */ `
  vec3 studio(vec3 d, float rough) {
    float soft = 0.04 + 0.75 * rough * rough + 0.15 * rough;
    float dimming = 1.0 / (1.0 + 2.5 * soft);
    float key = smoothstep(0.80 - soft, 0.84 + 0.3 * soft, dot(d, vec3(-0.30, 0.81, 0.50)));
    float warm = smoothstep(0.86 - soft, 0.92 + 0.3 * soft, dot(d, vec3(0.90, 0.12, 0.42)));
    float cool = smoothstep(0.80 - soft, 0.88 + 0.3 * soft, dot(d, vec3(-0.78, 0.18, -0.60)));
    float fill = smoothstep(0.45 - soft, 0.95, dot(d, vec3(-0.62, -0.18, 0.76)));
    vec3 room = mix(vec3(0.035), vec3(0.30, 0.33, 0.38), smoothstep(-0.35 - soft, 0.45 + soft, d.y));
    return room + dimming * (key * vec3(3.6) + fill * vec3(0.5, 0.54, 0.62) + warm * vec3(2.6, 2.1, 1.6) + cool * vec3(1.3, 2.0, 3.2));
  }`;

export function finish(parameters: MeshStandardMaterialParameters): MeshStandardMaterial {
  const material = new MeshStandardMaterial(parameters);
  material.onBeforeCompile = (shader) => {
    shader.fragmentShader = shader.fragmentShader
      .replace('#include <common>', `#include <common>${STUDIO}`)
      .replace(
        '#include <lights_fragment_maps>',
        `radiance += studio(reflect(-geometryViewDir, geometryNormal), material.roughness);
       irradiance += 2.4 * studio(geometryNormal, 1.0);`,
      );
  };
  return material;
}

const trail = (opacity: number): MeshStandardMaterial =>
  finish({
    color: '#B8BDC5',
    metalness: 0.9,
    roughness: 0.5,
    transparent: true,
    opacity,
    depthWrite: false,
    side: DoubleSide,
    forceSinglePass: true,
  });

/** Shared by every model for the app's life. */
export const FINISHES = {
  machined: finish({ color: '#D5DAE1', metalness: 1, roughness: 0.28, side: DoubleSide }),
  forged: finish({ color: '#9A9DA3', metalness: 1, roughness: 0.4, side: DoubleSide }),
  cast: finish({ color: '#5A5F67', metalness: 0.75, roughness: 0.62, side: DoubleSide }),
  rubber: finish({ color: '#121316', metalness: 0.1, roughness: 0.55, side: DoubleSide }),
  brass: finish({ color: '#D2A656', metalness: 1, roughness: 0.3 }),
  accent: finish({ color: '#FF5A0A', metalness: 0.2, roughness: 0.3 }),
  glazed: finish({
    color: '#8FB0CC',
    metalness: 0.9,
    roughness: 0.12,
    transparent: true,
    opacity: 0.2,
    depthWrite: false,
  }),
  /** For where a part was, earlier in the same frame. */
  blur: trail(0.1),
  bladeBlur: trail(0.4),
};

const twins = new Map<Material, Material>();

/** A shared finish's twin for instanced parts. With one material for both, three looks its shader up again at every draw. */
export function forCopies(material: Material): Material {
  if (!twins.has(material))
    twins.set(material, Object.assign(material.clone(), { onBeforeCompile: material.onBeforeCompile }));
  return twins.get(material)!;
}

export const paint = (color: string): MeshStandardMaterial =>
  finish({ color, metalness: 0.3, roughness: 0.26, side: DoubleSide });

export const alloy = (color: string): MeshStandardMaterial =>
  finish({ color, metalness: 1, roughness: 0.3, side: DoubleSide });

const HEATS = [
  new Color(0, 0, 0),
  new Color(0.35, 0.012, 0),
  new Color(1.3, 0.2, 0.01),
  new Color(2.2, 0.9, 0.2),
];

/** Metal begins to glow dull red at about 500 °C, and is orange by 900 °C. */
export function glow(target: Color, celsius: number): Color {
  const heat = Math.min(Math.max((celsius - 500) / 220, 0), 2.999);
  return target.lerpColors(HEATS[Math.floor(heat)], HEATS[Math.floor(heat) + 1], heat % 1);
}
