import {
  Color,
  DoubleSide,
  FrontSide,
  type Material,
  MeshStandardMaterial,
  type MeshStandardMaterialParameters,
} from 'three';

import { StudioLight } from './studio-light';

const SEE_THROUGH = { transparent: true, depthWrite: false, forceSinglePass: true };
const TRAIL = { ...SEE_THROUGH, color: '#B8BDC5', metalness: 0.9, roughness: 0.5 };

export const PAINT = { metalness: 0.25, roughness: 0.24 };

export const METALS = {
  machined: { color: '#D5DAE1', metalness: 1, roughness: 0.27 },
  forged: { color: '#8F9298', metalness: 1, roughness: 0.38 },
  cast: { color: '#8A8D92', metalness: 0.65, roughness: 0.6 },
  iron: { color: '#34373C', metalness: 0.6, roughness: 0.5 },
  rubber: { color: '#141518', metalness: 0.1, roughness: 0.55 },
  brass: { color: '#D2A656', metalness: 1, roughness: 0.3 },
};

export function litBy<Name extends string>(
  light: StudioLight,
  recipes: Record<Name, MeshStandardMaterialParameters>,
): Record<Name, MeshStandardMaterial> {
  const finishes = {} as Record<Name, MeshStandardMaterial>;
  for (const name in recipes) {
    finishes[name] = new MeshStandardMaterial({ side: DoubleSide, ...recipes[name] });
    finishes[name].onBeforeCompile = light.shine;
  }
  return finishes;
}

export const ENGINE_LIGHT = new StudioLight();

/** Shared by every engine for the app's life. The one that is about to be drawn sets what varies. */
export const FINISHES = litBy(ENGINE_LIGHT, {
  ...METALS,
  cover: PAINT,
  /** Where a casting has been sawn through. */
  section: { color: '#9C1F0A', metalness: 0.15, roughness: 0.5 },
  header: { metalness: 1, roughness: 0.3 },
  /** The same alloy, where the gas has cooled. */
  outlet: { metalness: 1, roughness: 0.3 },
  burner: { ...METALS.iron },
  flameHolder: { ...METALS.iron },
  propeller: { ...METALS.machined, ...SEE_THROUGH, depthWrite: true, side: FrontSide },
  /** For where a part was, earlier in the same frame. */
  blur: { ...TRAIL, opacity: 0.12 },
  bladeBlur: { ...TRAIL, opacity: 0.45 },
});

const twins = new Map<Material, Material>();

/** A finish's twin for instanced parts. With one material for both, three looks its shader up again at every draw. */
export function forCopies<Finish extends Material>(material: Finish): Finish {
  if (!twins.has(material))
    twins.set(material, Object.assign(material.clone(), { onBeforeCompile: material.onBeforeCompile }));
  return twins.get(material) as Finish;
}

const HEATS = [
  new Color(0, 0, 0),
  new Color(0.45, 0.014, 0),
  new Color(1.5, 0.2, 0.005),
  new Color(2.6, 0.9, 0.12),
];

/** Metal begins to glow dull red at about 500 °C, and is orange by 900 °C. */
export function glow(target: Color, celsius: number): Color {
  const heat = Math.min(Math.max((celsius - 500) / 220, 0), 2.999);
  return target.lerpColors(HEATS[Math.floor(heat)], HEATS[Math.floor(heat) + 1], heat % 1);
}
