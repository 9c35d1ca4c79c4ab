import type { Size } from '@/ui/layout';

export interface Box extends Size {
  left: number;
  top: number;
}

export interface Regions {
  engine: Box;
  instruments: Box;
  leftPod: Box;
  rightPod: Box;
}

export const TOP_BAR_HEIGHT = 48;

const box = (left: number, top: number, width: number, height: number): Box => ({
  left: Math.round(left),
  top: Math.round(top),
  width: Math.round(width),
  height: Math.round(height),
});

function upright({ width, height }: Size): Regions {
  const podHeight = Math.min(height * 0.22, 280);
  const podWidth = Math.min(width / 2, 320);
  const instrumentsHeight = Math.min(width * 0.56, height * 0.27);
  const podTop = height - podHeight;
  return {
    engine: box(0, TOP_BAR_HEIGHT, width, podTop - instrumentsHeight - TOP_BAR_HEIGHT),
    instruments: box(0, podTop - instrumentsHeight, width, instrumentsHeight),
    leftPod: box(0, podTop, podWidth, podHeight),
    rightPod: box(width - podWidth, podTop, podWidth, podHeight),
  };
}

function onItsSide({ width, height }: Size): Regions {
  const podWidth = Math.min(width * 0.25, 290);
  const podHeight = Math.min(height - TOP_BAR_HEIGHT, 320);
  const middle = width - 2 * podWidth;
  const instrumentsHeight = Math.min(middle * 0.5, height * 0.4);
  return {
    engine: box(0, TOP_BAR_HEIGHT, width, height - instrumentsHeight - TOP_BAR_HEIGHT),
    instruments: box(podWidth, height - instrumentsHeight, middle, instrumentsHeight),
    leftPod: box(0, height - podHeight, podWidth, podHeight),
    rightPod: box(width - podWidth, height - podHeight, podWidth, podHeight),
  };
}

/** Divides the Stage's safe area. Every part keeps its place in the tree, so that rotating remounts nothing. */
export function stageRegions(area: Size): Regions {
  return area.width > area.height ? onItsSide(area) : upright(area);
}
