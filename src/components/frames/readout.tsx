import { type ReactElement, useRef } from 'react';

import { LiveText } from '@/ui/live-text';
import type { LiveTextHandle, LiveTextProps } from '@/ui/live-text-props';

import type { Frame } from './scheduler';
import { useFrames } from './use-frames';

interface ReadoutProps extends Omit<LiveTextProps, 'ref'> {
  read(frame: Frame): string;
}

/** A line of text that follows the run, with no React render. */
export function Readout({ read, ...props }: ReadoutProps): ReactElement {
  const text = useRef<LiveTextHandle>(null);
  useFrames((frame) => text.current?.show(read(frame)) ?? false);
  return <LiveText ref={text} {...props} />;
}
