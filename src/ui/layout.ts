import { useCallback, useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

export interface Layout extends Size {
  isLandscape: boolean;
  isTablet: boolean;
}

const TABLET_SHORT_SIDE = 600;

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  return {
    width,
    height,
    isLandscape: width > height,
    isTablet: Math.min(width, height) >= TABLET_SHORT_SIDE,
  };
}

/** A view's size, null until it is laid out, and the `onLayout` that measures it. */
export function useSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  const onLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    const { width, height } = layout;
    // A browser reports a covered screen as empty; it keeps the size that it will have again.
    if (width === 0 || height === 0) return;
    setSize((old) => (old?.width === width && old.height === height ? old : { width, height }));
  }, []);
  return [size, onLayout];
}

export interface Box extends Size {
  left: number;
  top: number;
}

export const box = (left: number, top: number, width: number, height: number): Box => ({
  left: Math.round(left),
  top: Math.round(top),
  width: Math.round(width),
  height: Math.round(height),
});
