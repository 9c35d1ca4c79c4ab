import { Canvas, Picture } from '@shopify/react-native-skia';
import { type ReactElement, useEffect, useRef } from 'react';

import { type Pen, record } from '@/ui/draw/pen';
import { useTypefaces } from '@/ui/draw/typefaces';
import { usePicture } from '@/ui/draw/use-picture';
import type { Size } from '@/ui/layout';

import type { Frame } from './scheduler';
import { useFrames } from './use-frames';

/** A picture in three layers. Only the middle one is drawn again, and only when its signature changes. */
export interface Layers {
  face(pen: Pen): void;
  live?(pen: Pen, frame: Frame): void;
  glass?(pen: Pen): void;
  signature?(frame: Frame): unknown;
}

const STALE = Symbol('stale');

function Layered({ size, layers }: { size: Size; layers: Layers }): ReactElement {
  const { width, height } = size;
  const [face, showFace] = usePicture();
  const [live, showLive] = usePicture();
  const [glass, showGlass] = usePicture();
  const drawn = useRef<unknown>(STALE);
  useEffect(() => {
    showFace(record({ width, height }, layers.face));
    showGlass(record({ width, height }, (pen) => layers.glass?.(pen)));
    drawn.current = STALE;
  }, [width, height, layers, showFace, showGlass]);
  useFrames((frame) => {
    const signature = layers.signature?.(frame);
    if (drawn.current === signature) return false;
    showLive(record(size, (pen) => layers.live?.(pen, frame)));
    drawn.current = signature;
    return true;
  });
  return (
    <Canvas style={{ width, height, pointerEvents: 'none' }}>
      <Picture picture={face} />
      <Picture picture={live} />
      <Picture picture={glass} />
    </Canvas>
  );
}

/** One Skia canvas that follows the run, with no React render. `layers` must be memoised. */
export function Drawing(props: { size: Size; layers: Layers }): ReactElement | null {
  return useTypefaces() && <Layered {...props} />;
}
