import { useThree } from '@react-three/fiber';
import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';

import { useLooks } from '@/api/storage/looks';
import { SceneCanvas, useSceneFrames } from '@/components/frames/scene-canvas';
import type { Frame } from '@/components/frames/scheduler';
import { frames } from '@/components/frames/use-frames';
import type { EngineDef } from '@/core/catalog/engines';

import { buildModel } from './build-model';
import { aim, CAMERA } from './framing';
import { Orbit } from './orbit';

interface EngineViewProps {
  engine: EngineDef;
  /** Replaces what the run says with what should be seen, as a strobe does. */
  filter?(frame: Frame): Frame;
}

function Studio({ engine, filter, orbit }: EngineViewProps & { orbit: Orbit }): ReactElement {
  const look = useLooks((looks) => looks[engine.id]);
  const model = useMemo(() => buildModel(engine, look), [engine, look]);
  const camera = useThree((state) => state.camera);
  const size = useThree((state) => state.size);
  const shown = useRef(NaN);
  useEffect(() => () => model.dispose(), [model]);
  useSceneFrames((frame) => {
    const before = shown.current;
    shown.current = model.pose(filter?.(frame) ?? frame) + orbit.moves;
    aim(camera, model.framing, size.width / size.height, orbit);
    return shown.current !== before;
  });
  return <primitive object={model.root} />;
}

/** The engine in its studio. A drag orbits it, and a pinch zooms. */
export function EngineView(props: EngineViewProps): ReactElement {
  const { t } = useTranslation();
  const [orbit] = useState(() => new Orbit());
  const pan = usePanGesture({
    runOnJS: true,
    onActivate: () => frames.setTouching(orbit, true),
    onUpdate: ({ changeX, changeY }) => orbit.drag(changeX, changeY),
    onFinalize: () => frames.setTouching(orbit, false),
  });
  const pinch = usePinchGesture({ runOnJS: true, onUpdate: ({ scaleChange }) => orbit.pinch(scaleChange) });
  return (
    <GestureDetector gesture={useSimultaneousGestures(pan, pinch)}>
      <View
        collapsable={false}
        accessible
        role="img"
        aria-label={t('stage.model', { engine: t(`engines.name.${props.engine.id}`) })}
        style={StyleSheet.absoluteFill}
      >
        <SceneCanvas camera={CAMERA}>
          <Studio {...props} orbit={orbit} />
        </SceneCanvas>
      </View>
    </GestureDetector>
  );
}
