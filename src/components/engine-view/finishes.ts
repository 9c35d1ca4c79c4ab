import { DoubleSide, MeshBasicMaterial, MeshStandardMaterial } from 'three';

const metal = (color: string, roughness: number): MeshStandardMaterial =>
  new MeshStandardMaterial({ color, roughness, metalness: 0.55 });

/** Shared by every model for the app's life. */
export const FINISHES = {
  machined: metal('#D8DDE4', 0.32),
  forged: metal('#8E959F', 0.4),
  cast: metal('#596069', 0.65),
  painted: metal('#C4261B', 0.35),
  header: metal('#B79868', 0.36),
  glazed: new MeshStandardMaterial({
    color: '#9DB8D0',
    roughness: 0.2,
    transparent: true,
    opacity: 0.16,
    depthWrite: false,
    side: DoubleSide,
  }),
  gas: new MeshBasicMaterial({ transparent: true, opacity: 0.8, depthWrite: false }),
};
