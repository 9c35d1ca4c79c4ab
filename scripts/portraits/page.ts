import { ACESFilmicToneMapping, PerspectiveCamera, WebGLRenderer } from 'three';

import { modelOf } from '@/components/engine-view/build-model';
import { FINISHES } from '@/components/engine-view/finishes';
import { aim, CAMERA, framingOf } from '@/components/engine-view/framing';
import { ENGINES } from '@/core/catalog/engines';
import type { EngineId } from '@/core/catalog/ids';
import { defaultLook } from '@/core/catalog/looks';

const [WIDTH, HEIGHT] = [480, 360];

const renderer = new WebGLRenderer({ alpha: true, antialias: true });
renderer.toneMapping = ACESFilmicToneMapping;
renderer.setSize(2 * WIDTH, 2 * HEIGHT);
const camera = new PerspectiveCamera(CAMERA.fov, WIDTH / HEIGHT, CAMERA.near, CAMERA.far);
// Its blades would reach far outside the picture.
FINISHES.propeller.visible = false;

/** The data URL of an engine's portrait, as the Garage takes it. */
export function portrait(id: EngineId, snapshot: Float64Array): string {
  const model = modelOf(ENGINES[id], defaultLook(id));
  model.pose({ snapshot, aheadS: 0, elapsedS: 0 });
  const framing = framingOf(model.castings, model.bounds, model.framing.polarRad, model.framing.azimuthRad);
  aim(camera, framing, camera.aspect, { polarRad: 0, azimuthRad: 0, zoom: 1.05 });
  const canvas = Object.assign(document.createElement('canvas'), { width: 2 * WIDTH, height: HEIGHT });
  const sheet = canvas.getContext('2d')!;
  const [black, white] = [0, 0.8].map((paint, half) => {
    FINISHES.cover.color.setScalar(paint);
    renderer.render(model.root, camera);
    sheet.drawImage(renderer.domElement, half * WIDTH, 0, WIDTH, HEIGHT);
    return sheet.getImageData(half * WIDTH, 0, WIDTH, HEIGHT);
  });
  for (let i = 0; i < white.data.length; i += 4) {
    const painted = (white.data[i + 1] - black.data[i + 1]) / 215;
    white.data.set([255, 255, 255, painted ** 2 * white.data[i + 3]], i);
  }
  sheet.putImageData(white, WIDTH, 0);
  model.dispose();
  return canvas.toDataURL('image/webp', 0.85);
}
