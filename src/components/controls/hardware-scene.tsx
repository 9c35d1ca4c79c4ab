import { useThree } from '@react-three/fiber';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useEffect,
  useEffectEvent,
  useState,
} from 'react';
import { View } from 'react-native';
import { Group, Mesh } from 'three';

import { SceneCanvas, useSceneFrames } from '@/components/frames/scene-canvas';
import { frames } from '@/components/frames/use-frames';
import type { Box } from '@/ui/layout';

import type { Hardware } from './hardware';

type Pose = [value: number, other?: number];

class Bench {
  readonly root = new Group();
  private readonly mounted = new Map<Hardware, { read(snapshot: Float64Array): Pose; shown?: string }>();

  mount(
    hardware: Hardware,
    { left, top, width, height }: Box,
    read: (snapshot: Float64Array) => Pose,
  ): () => void {
    const holder = new Group().add(hardware.root);
    holder.position.set(left + width / 2, -top - height / 2, 0);
    this.root.add(holder);
    this.mounted.set(hardware, { read });
    frames.request();
    return () => {
      this.mounted.delete(hardware);
      holder.removeFromParent().traverse((part) => part instanceof Mesh && part.geometry.dispose());
    };
  }

  pose(snapshot: Float64Array): boolean {
    let moved = false;
    for (const [hardware, entry] of this.mounted) {
      const [value, other = 0] = entry.read(snapshot);
      const pose = `${value.toFixed(3)},${other}`;
      if (pose === entry.shown) continue;
      entry.shown = pose;
      hardware.pose(value, other);
      moved = true;
    }
    return moved;
  }
}

const BenchContext = createContext<Bench | null>(null);
const CAMERA = { position: [0, 0, 900] as [number, number, number], near: 1, far: 2000 };

/** Shows a control's solid in its box, posed on each frame. It is rebuilt when the box or `variant` changes. */
export function useHardware(
  box: Box,
  build: () => Hardware,
  read: (snapshot: Float64Array) => Pose,
  variant?: unknown,
): void {
  const bench = use(BenchContext)!;
  const make = useEffectEvent(build);
  const pose = useEffectEvent(read);
  const { left, top, width, height } = box;
  useEffect(
    () => bench.mount(make(), { left, top, width, height }, (snapshot) => pose(snapshot)),
    [bench, left, top, width, height, variant],
  );
}

function Solids({ bench, area }: { bench: Bench; area: Box }): ReactElement {
  const size = useThree((state) => state.size);
  useSceneFrames(({ snapshot }) => bench.pose(snapshot));
  return (
    <primitive object={bench.root} position={[-area.left - size.width / 2, area.top + size.height / 2, 0]} />
  );
}

/** One canvas, over `area`, for the solids of all the controls inside it. */
export function HardwareScene({ area, children }: { area: Box; children: ReactNode }): ReactElement {
  const [bench] = useState(() => new Bench());
  return (
    <>
      <View style={[{ position: 'absolute', pointerEvents: 'none' }, area]}>
        <SceneCanvas orthographic camera={CAMERA}>
          <Solids bench={bench} area={area} />
        </SceneCanvas>
      </View>
      <BenchContext value={bench}>{children}</BenchContext>
    </>
  );
}
