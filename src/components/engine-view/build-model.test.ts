import { rig } from '@test/rig';
import { InstancedMesh, Mesh } from 'three';

import { ENGINES } from '@/core/catalog/engines';
import { ENGINE_IDS } from '@/core/catalog/ids';
import { defaultLook } from '@/core/catalog/looks';

import { buildModel } from './build-model';

test.each(ENGINE_IDS)('%s is within 60 draw calls and 150,000 triangles, and frees them all', (id) => {
  const model = buildModel(ENGINES[id], defaultLook(id));
  const meshes: Mesh[] = [];
  model.root.traverse((part) => part instanceof Mesh && meshes.push(part));
  const triangles = meshes.map(
    (mesh) =>
      ((mesh.geometry.index ?? mesh.geometry.attributes.position).count / 3) *
      (mesh instanceof InstancedMesh ? mesh.count : 1),
  );
  expect(meshes.length).toBeLessThanOrEqual(30);
  expect(triangles.reduce((sum, count) => sum + count)).toBeLessThan(150_000);
  expect(model.pose({ snapshot: rig(id).start().snapshot, aheadS: 0.01, elapsedS: 0.016 })).not.toBeNaN();

  const held = new Set(meshes.map(({ geometry }) => geometry));
  for (const geometry of held) geometry.addEventListener('dispose', () => held.delete(geometry));
  model.dispose();
  expect(held.size).toBe(0);
});
