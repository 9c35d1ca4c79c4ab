import type { Pen } from './pen';

export interface Axis {
  least?: number;
  most: number;
  /** Where the grid lines go. */
  marks: number[];
  label?(mark: number): string;
}

type Area = [x: number, y: number, width: number, height: number];

/** A rectangle with two linear axes. */
export class Chart {
  constructor(
    private readonly area: Area,
    private readonly across: Axis,
    private readonly up: Axis,
  ) {}

  x(value: number): number {
    const { least = 0, most } = this.across;
    return this.area[0] + (this.area[2] * (value - least)) / (most - least);
  }

  /** A value off the scale stays on its edge. */
  y(value: number): number {
    const { least = 0, most } = this.up;
    return this.area[1] + this.area[3] * (1 - Math.min(Math.max((value - least) / (most - least), 0), 1));
  }

  grid(pen: Pen, lines: string, ink: string, size = 9): void {
    const [left, top, width, height] = this.area;
    const { across, up } = this;
    pen.rect(left, top, width, height, lines, 0, 1);
    for (const mark of across.marks) {
      pen.line(this.x(mark), top, this.x(mark), top + height, lines, 0.7);
      pen.text((across.label ?? String)(mark), this.x(mark), top + height + size, size, ink, {
        font: 'bold',
      });
    }
    for (const mark of up.marks) {
      pen.line(left, this.y(mark), left + width, this.y(mark), lines, 0.7);
      pen.text((up.label ?? String)(mark), left - 4, this.y(mark), size, ink, { font: 'bold', align: 1 });
    }
  }

  plot(pen: Pen, points: readonly (readonly [number, number])[], color: string, stroke = 1.6): void {
    pen.polyline(
      points.map(([x, y]) => ({ x: this.x(x), y: this.y(y) })),
      color,
      stroke,
    );
  }
}

/** An axis from 0 to a round figure at or above `largest`, with about four marks. */
export function roundAxis(largest: number): Axis {
  const power = 10 ** Math.floor(Math.log10(largest / 4));
  const step = power * ([1, 2, 5].find((factor) => 5 * factor * power >= largest) ?? 10);
  const count = Math.ceil(largest / step);
  return {
    most: count * step,
    marks: Array.from({ length: count + 1 }, (_, i) => Number((i * step).toPrecision(6))),
  };
}
