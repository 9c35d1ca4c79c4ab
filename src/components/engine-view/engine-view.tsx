import { useThree } from '@react-three/fiber';
import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { SceneCanvas, useSceneFrames } from '@/components/frames/scene-canvas';
import { frames } from '@/components/frames/use-frames';
import type { CarEngineDef } from '@/core/catalog/piston/schema';
import { PistonSnap } from '@/core/sim/blocks/snapshot/piston';
import { clamp, RAD_PER_DEG } from '@/core/sim/math';
import { color } from '@/ui/tokens';

import { EngineModel } from './model';

const CAMERA = { fov: 26 };
const RAD_PER_POINT = 0.01;
/** The bounding sphere is far larger than the engine, so the frame may cut into it. */
const FRAMING = 0.86;

class Orbit {
  polarRad = 1.35;
  azimuthRad = 1.0;
  private moved = true;

  drag(across: number, down: number): void {
    this.azimuthRad -= across * RAD_PER_POINT;
    this.polarRad = clamp(this.polarRad - down * RAD_PER_POINT, 0.3, 1.7);
    this.moved = true;
    frames.request();
  }

  takeMoved(): boolean {
    const { moved } = this;
    this.moved = false;
    return moved;
  }
}

function Studio({ engine, orbit }: { engine: CarEngineDef; orbit: Orbit }): ReactElement {
  const model = useMemo(() => new EngineModel(engine), [engine]);
  const camera = useThree((state) => state.camera);
  const size = useThree((state) => state.size);
  const shownRad = useRef(NaN);
  useEffect(() => () => model.dispose(), [model]);
  useSceneFrames(({ snapshot, aheadS }) => {
    const crankRad = snapshot[PistonSnap.CrankAngleRad] + snapshot[PistonSnap.CrankRadS] * aheadS;
    const changed = orbit.takeMoved() || crankRad !== shownRad.current;
    shownRad.current = crankRad;
    model.pose(crankRad, snapshot);
    const { center, radius } = model.bounds;
    const distance =
      (FRAMING * radius) /
      Math.tan((CAMERA.fov / 2) * RAD_PER_DEG) /
      Math.min((0.85 * size.width) / size.height, 1);
    camera.position.setFromSphericalCoords(distance, orbit.polarRad, orbit.azimuthRad).add(center);
    camera.lookAt(center);
    return changed;
  });
  return (
    <>
      <hemisphereLight args={['#DCE6F2', '#2A2622', 1.6]} />
      <directionalLight position={[6, 6, 3]} intensity={3} />
      <directionalLight position={[-5, 3, -6]} intensity={2.5} color="#9CC4FF" />
      <primitive object={model.root} />
    </>
  );
}

/** The engine in its studio. A drag orbits it. */
export function EngineView({ engine }: { engine: CarEngineDef }): ReactElement {
  const [orbit] = useState(() => new Orbit());
  const pan = usePanGesture({
    runOnJS: true,
    onActivate: () => frames.setTouching(orbit, true),
    onUpdate: ({ changeX, changeY }) => orbit.drag(changeX, changeY),
    onFinalize: () => frames.setTouching(orbit, false),
  });
  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <LinearGradient colors={[color.ground, color.panel, color.ground]} style={StyleSheet.absoluteFill} />
        <SceneCanvas camera={CAMERA}>
          <Studio engine={engine} orbit={orbit} />
        </SceneCanvas>
      </View>
    </GestureDetector>
  );
}
