import { Canvas, Picture, type SkPicture } from '@shopify/react-native-skia';
import { type ReactElement, useEffect, useMemo, useRef } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { type Pen, record } from '@/ui/draw/pen';
import { useTypefaces } from '@/ui/draw/typefaces';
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

/** The canvas may still be replaying a picture for a frame or two after it was replaced. */
const PICTURES_KEPT = 8;

const discard = (pictures: SkPicture[]): void =>
  void setTimeout(() => pictures.forEach((picture) => picture.dispose()), 1000);

let blankPicture: SkPicture | undefined;
const blank = (): SkPicture => (blankPicture ??= record({ width: 1, height: 1 }, () => undefined));

function Layered({ size, layers }: { size: Size; layers: Layers }): ReactElement {
  const { width, height } = size;
  const [face, glass] = useMemo(
    () => [record({ width, height }, layers.face), record({ width, height }, (pen) => layers.glass?.(pen))],
    [width, height, layers],
  );
  const live = useSharedValue(blank());
  const drawn = useRef({
    face: null as SkPicture | null,
    signature: undefined as unknown,
    pictures: [] as SkPicture[],
  });
  useFrames((frame) => {
    const signature = layers.signature?.(frame);
    if (drawn.current.face === face && drawn.current.signature === signature) return false;
    const picture = record(size, (pen) => layers.live?.(pen, frame));
    live.set(picture);
    Object.assign(drawn.current, { face, signature });
    if (drawn.current.pictures.push(picture) > PICTURES_KEPT) drawn.current.pictures.shift()!.dispose();
    return true;
  });
  useEffect(() => () => discard([face, glass]), [face, glass]);
  useEffect(() => {
    const { pictures } = drawn.current;
    return () => discard(pictures.splice(0));
  }, []);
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
