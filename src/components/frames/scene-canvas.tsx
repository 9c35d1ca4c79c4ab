import { Canvas, type CanvasProps, useThree } from '@react-three/fiber';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useEffect,
  useEffectEvent,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { FRAMES_TO_RESIZE } from '@/api/device/gl-surface';

import type { Drawer } from './scheduler';
import { frames, useFrames } from './use-frames';

class Scene {
  readonly movers = new Set<Drawer>();
  private staleFrames = 1;

  invalidate(frameCount = 1): void {
    this.staleFrames = Math.max(this.staleFrames, frameCount);
    frames.request();
  }

  /** Runs every mover, and says whether the picture is out of date. */
  move: Drawer = (frame) => {
    let changed = this.staleFrames > 0;
    if (changed) this.staleFrames--;
    for (const mover of this.movers) changed = mover(frame) || changed;
    return changed;
  };
}

const SceneContext = createContext<Scene | null>(null);

/**
 * Inside a `SceneCanvas`, moves objects before each frame. The canvas is redrawn when any mover returns
 * true, and after each render of the caller.
 */
export function useSceneFrames(mover: Drawer): void {
  const scene = use(SceneContext)!;
  const move = useEffectEvent(mover);
  useEffect(() => {
    const entry: Drawer = (frame) => move(frame);
    scene.movers.add(entry);
    return () => void scene.movers.delete(entry);
  }, [scene]);
  useEffect(() => scene.invalidate());
}

function Driver({ children }: { children: ReactNode }): ReactElement {
  const [scene] = useState(() => new Scene());
  const advance = useThree((state) => state.advance);
  const size = useThree((state) => state.size);
  useEffect(() => scene.invalidate(FRAMES_TO_RESIZE), [scene, size]);
  useFrames((frame) => {
    const changed = scene.move(frame);
    if (changed) advance(performance.now() / 1000, false);
    return changed;
  });
  return <SceneContext value={scene}>{children}</SceneContext>;
}

/** A three.js canvas that fills its parent, takes no touches, and is drawn only by the frame scheduler. */
export function SceneCanvas({
  children,
  ...props
}: Pick<CanvasProps, 'camera' | 'orthographic' | 'gl' | 'onCreated' | 'children'>): ReactElement {
  return (
    <View style={styles.fill}>
      <Canvas {...props} frameloop="never" style={{ pointerEvents: 'none' }}>
        <Driver>{children}</Driver>
      </Canvas>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { position: 'absolute', inset: 0, pointerEvents: 'none' } });
