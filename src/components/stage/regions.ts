import type { Layout, Size } from '@/ui/layout';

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

function upright({ width, height }: Size, isTablet: boolean, isAircraft: boolean): Regions {
  const podHeight = Math.min(height * (isAircraft ? 0.22 : 0.29), 280);
  const podWidth = Math.min(width / 2, 320);
  const instrumentsHeight = isAircraft
    ? height * (isTablet ? 0.34 : 0.37)
    : Math.min(width * 0.42, height * 0.24);
  const podTop = height - podHeight;
  return {
    engine: box(0, TOP_BAR_HEIGHT, width, podTop - instrumentsHeight - TOP_BAR_HEIGHT),
    instruments: box(0, podTop - instrumentsHeight, width, instrumentsHeight),
    leftPod: box(0, podTop, podWidth, podHeight),
    rightPod: box(width - podWidth, podTop, podWidth, podHeight),
  };
}

function carOnItsSide({ width, height }: Size): Regions {
  const podWidth = Math.min(width * 0.25, 290);
  const podHeight = Math.min(height - TOP_BAR_HEIGHT, 320);
  const middle = width - 2 * podWidth;
  const instrumentsHeight = Math.min(middle * 0.38, height * 0.34);
  return {
    engine: box(podWidth, TOP_BAR_HEIGHT, middle, height - instrumentsHeight - TOP_BAR_HEIGHT),
    instruments: box(podWidth, height - instrumentsHeight, middle, instrumentsHeight),
    leftPod: box(0, height - podHeight, podWidth, podHeight),
    rightPod: box(width - podWidth, height - podHeight, podWidth, podHeight),
  };
}

/** The panel takes the whole left side; the levers stand under the engine, by the right thumb. */
function aircraftOnItsSide({ width, height }: Size): Regions {
  const panelWidth = width * 0.48;
  const rest = width - panelWidth;
  const podHeight = Math.min(height * 0.42, 260);
  const podTop = height - podHeight;
  return {
    engine: box(panelWidth, TOP_BAR_HEIGHT, rest, podTop - TOP_BAR_HEIGHT),
    instruments: box(0, TOP_BAR_HEIGHT, panelWidth, height - TOP_BAR_HEIGHT),
    leftPod: box(panelWidth, podTop, rest / 2, podHeight),
    rightPod: box(panelWidth + rest / 2, podTop, rest / 2, podHeight),
  };
}

/** Divides the Stage's safe area. Every part keeps its place in the tree, so that rotating remounts nothing. */
export function stageRegions(area: Size, { isLandscape, isTablet }: Layout, isAircraft: boolean): Regions {
  if (!isLandscape) return upright(area, isTablet, isAircraft);
  return isAircraft ? aircraftOnItsSide(area) : carOnItsSide(area);
}
