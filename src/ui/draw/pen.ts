import {
  ClipOp,
  FilterMode,
  MipmapMode,
  PaintStyle,
  PointMode,
  type SkCanvas,
  type SkColor,
  type SkFont,
  Skia,
  type SkImage,
  type SkPaint,
  type SkPath,
  type SkPicture,
  type SkPoint,
  StrokeCap,
  TileMode,
} from '@shopify/react-native-skia';

import type { FontName } from '../fonts';
import type { Size } from '../layout';
import { useTypefaces } from './typefaces';

export interface TextOptions {
  font?: FontName;
  /** 0 puts the text's left at x, and 1 its right. */
  align?: number;
}

/** A colour, or a gradient from a point to another, or round a point out to a radius. */
export type Ink =
  string | { colors: string[]; stops?: number[]; from: [number, number]; to: [number, number] | number };

/** Digits and capitals are about this share of the font's size tall. */
const CAP_HEIGHT = 0.73;
const MEASURED_SIZE = 100;
const HANGUL = /[가-힣]/;

function remembered<Value>(make: (key: string) => Value): (key: string) => Value {
  const made = new Map<string, Value>();
  return (key) => made.get(key) ?? made.set(key, make(key)).get(key)!;
}

// Skia's objects are native memory, so each is made once and kept.
const colorOf = remembered<SkColor>((name) => Skia.Color(name));
const pathOf = remembered<SkPath>((svg) => Skia.Path.MakeFromSVGString(svg)!);
const paintOf = remembered<SkPaint>((key) => {
  const [color, width] = key.split('|');
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  paint.setColor(colorOf(color));
  paint.setStyle(width === '0' ? PaintStyle.Fill : PaintStyle.Stroke);
  paint.setStrokeWidth(Number(width));
  paint.setStrokeCap(StrokeCap.Butt);
  return paint;
});
const fontOf = remembered<SkFont>((key) => {
  const [name, size] = key.split('|');
  const font = Skia.Font(useTypefaces.getState()![name as FontName], Number(size));
  font.setLinearMetrics(true);
  font.setSubpixel(true);
  return font;
});
const advanceOf = remembered<number>((key) => {
  const font = fontOf(`${key.slice(1)}|${MEASURED_SIZE}`);
  return font.getGlyphWidths(font.getGlyphIDs(key[0]))[0] / MEASURED_SIZE;
});

/** The point at a radius from the origin, at degrees clockwise from 12 o'clock. */
export const polar = (radius: number, degrees: number): [number, number] => [
  radius * Math.sin((degrees * Math.PI) / 180),
  -radius * Math.cos((degrees * Math.PI) / 180),
];

/** Draws on a Skia canvas in few words. A `stroke` of 0 fills. Gradients are for what is drawn once. */
export class Pen {
  constructor(private readonly canvas: SkCanvas) {}

  /** Draws with the origin moved, and then turned and scaled. */
  at(x: number, y: number, draw: () => void, degrees = 0, scale = 1): void {
    const { canvas } = this;
    canvas.save();
    canvas.translate(x, y);
    if (degrees !== 0) canvas.rotate(degrees, 0, 0);
    if (scale !== 1) canvas.scale(scale, scale);
    draw();
    canvas.restore();
  }

  within(x: number, y: number, width: number, height: number, draw: () => void): void {
    this.canvas.save();
    this.canvas.clipRect({ x, y, width, height }, ClipOp.Intersect, true);
    draw();
    this.canvas.restore();
  }

  rect(x: number, y: number, width: number, height: number, ink: Ink, corner = 0, stroke = 0): void {
    this.use(ink, stroke, (paint) =>
      this.canvas.drawRRect({ rect: { x, y, width, height }, rx: corner, ry: corner }, paint),
    );
  }

  circle(x: number, y: number, radius: number, ink: Ink, stroke = 0): void {
    this.use(ink, stroke, (paint) => this.canvas.drawCircle(x, y, radius, paint));
  }

  line(x0: number, y0: number, x1: number, y1: number, color: string, stroke: number): void {
    this.canvas.drawLine(x0, y0, x1, y1, paintOf(`${color}|${stroke}`));
  }

  polyline(points: SkPoint[], color: string, stroke: number): void {
    if (points.length > 1) this.canvas.drawPoints(PointMode.Polygon, points, paintOf(`${color}|${stroke}`));
  }

  /** An arc round the origin, or with no stroke a sector. Angles are clockwise from 12 o'clock. */
  arc(radius: number, fromDeg: number, toDeg: number, color: string, stroke = 0): void {
    const oval = { x: -radius, y: -radius, width: 2 * radius, height: 2 * radius };
    this.canvas.drawArc(oval, fromDeg - 90, toDeg - fromDeg, stroke === 0, paintOf(`${color}|${stroke}`));
  }

  ray(inner: number, outer: number, degrees: number, color: string, stroke: number): void {
    this.line(...polar(inner, degrees), ...polar(outer, degrees), color, stroke);
  }

  /** A fixed outline, as SVG path data. */
  shape(svg: string, ink: Ink, stroke = 0): void {
    this.use(ink, stroke, (paint) => this.canvas.drawPath(pathOf(svg), paint));
  }

  /** An image, at `zoom` pixels a point. */
  image(image: SkImage, x: number, y: number, zoom: number): void {
    this.at(
      x,
      y,
      () => this.canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.None),
      0,
      1 / zoom,
    );
  }

  /** One line, with the middle of its capitals at y. */
  text(
    text: string,
    x: number,
    y: number,
    size: number,
    color: string,
    { font = 'cockpit', align = 0.5 }: TextOptions = {},
  ): void {
    const face = HANGUL.test(text) ? 'bold' : font;
    let width = 0;
    if (align > 0) for (const letter of text) width += size * advanceOf(letter + face);
    const write = (letters: string, left: number): void =>
      this.canvas.drawText(
        letters,
        left,
        y + (CAP_HEIGHT * size) / 2,
        paintOf(`${color}|0`),
        fontOf(`${face}|${size}`),
      );
    const left = x - align * width;
    if (!face.startsWith('mono') || !/[.:]/.test(text)) return write(text, left);
    // B612 Mono sets these at the left of their cell, which makes a figure look like two.
    write(text.replace(/[.:]/g, ' '), left);
    write(text.replace(/[^.:]/g, ' '), left + 0.17 * size);
  }

  private use(ink: Ink, stroke: number, draw: (paint: SkPaint) => void): void {
    if (typeof ink === 'string') return draw(paintOf(`${ink}|${stroke}`));
    const {
      colors,
      stops = null,
      from: [x, y],
      to,
    } = ink;
    const shader =
      typeof to === 'number'
        ? Skia.Shader.MakeRadialGradient({ x, y }, to, colors.map(colorOf), stops, TileMode.Clamp)
        : Skia.Shader.MakeLinearGradient(
            { x, y },
            { x: to[0], y: to[1] },
            colors.map(colorOf),
            stops,
            TileMode.Clamp,
          );
    const paint = paintOf(`#000|${stroke}`).copy();
    paint.setShader(shader);
    draw(paint);
    paint.dispose();
    shader.dispose();
  }
}

/** Records a drawing, to be replayed as often as needed. The caller disposes of it. */
export function record({ width, height }: Size, draw: (pen: Pen) => void): SkPicture {
  const recorder = Skia.PictureRecorder();
  draw(new Pen(recorder.beginRecording({ x: 0, y: 0, width, height })));
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}

/** Draws off screen, at `zoom` pixels a point. The caller disposes of the image. */
export function rasterise({ width, height }: Size, zoom: number, draw: (pen: Pen) => void): SkImage {
  const surface = Skia.Surface.Make(Math.ceil(zoom * width), Math.ceil(zoom * height))!;
  const pen = new Pen(surface.getCanvas());
  pen.at(0, 0, () => draw(pen), 0, zoom);
  const image = surface.makeImageSnapshot();
  surface.dispose();
  return image;
}

/** The same, as a PNG file's bytes. */
export function toPng(...how: Parameters<typeof rasterise>): Uint8Array {
  const image = rasterise(...how);
  const bytes = image.encodeToBytes();
  image.dispose();
  return bytes;
}
