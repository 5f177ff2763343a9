import type { CoverPalette } from '@/theme/coverPalettes';

// Patterns draw on a 100 × 150 canvas, at or below PATTERN_TOP. The text is above it.
export const CANVAS_WIDTH = 100;
export const CANVAS_HEIGHT = 150;
export const PATTERN_TOP = 72;

/** The middle of the area right of the spine. */
export const CENTER_X = 51.5;

export type Point = readonly [x: number, y: number];

/** One SVG path. All shapes of one colour share a layer, which keeps the native view count low. */
export interface Layer {
  color: keyof CoverPalette;
  path: string;
  /** Strokes the path instead of filling it. */
  strokeWidth?: number;
}

export function fillShapes(color: Layer['color'], ...shapes: string[]): Layer {
  return { color, path: shapes.join('') };
}

export function strokeShapes(
  color: Layer['color'],
  strokeWidth: number,
  ...shapes: string[]
): Layer {
  return { color, strokeWidth, path: shapes.join('') };
}

export function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

export function repeatInGrid(
  columnCount: number,
  rowCount: number,
  drawShape: (column: number, row: number) => string,
): string {
  return repeatShape(rowCount, (row) =>
    repeatShape(columnCount, (column) => drawShape(column, row)),
  );
}

/** `angle` is in degrees, clockwise from straight up. */
export function getPolarPoint([x, y]: Point, radius: number, angle: number): Point {
  const radians = (angle * Math.PI) / 180;
  return [x + radius * Math.sin(radians), y - radius * Math.cos(radians)];
}

function formatPoint([x, y]: Point): string {
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

export function drawLine(...points: Point[]): string {
  return `M${points.map(formatPoint).join('L')}`;
}

export function drawPolygon(...points: Point[]): string {
  return `${drawLine(...points)}Z`;
}

export function drawRectangle([x, y]: Point, width: number, height: number): string {
  return drawPolygon([x, y], [x + width, y], [x + width, y + height], [x, y + height]);
}

/** Continues a path with a clockwise arc of at most 180 degrees. */
export function drawArcTo(end: Point, radius: number): string {
  return `A${formatPoint([radius, radius])} 0 0 1 ${formatPoint(end)}`;
}

export function drawCircle([x, y]: Point, radius: number): string {
  const left: Point = [x - radius, y];
  return `${drawLine(left)}${drawArcTo([x + radius, y], radius)}${drawArcTo(left, radius)}Z`;
}

/** A round-topped column from the centre of its arc down to `bottom`. */
export function drawArch([x, y]: Point, radius: number, bottom: number = CANVAS_HEIGHT): string {
  const leftSide = drawLine([x - radius, bottom], [x - radius, y]);
  return `${leftSide}${drawArcTo([x + radius, y], radius)}L${formatPoint([x + radius, bottom])}Z`;
}

/** Two arcs that meet at `start` and `end`: a leaf, a petal or an eye. */
export function drawLens(start: Point, end: Point, radius: number): string {
  return `${drawLine(start)}${drawArcTo(end, radius)}${drawArcTo(start, radius)}Z`;
}

export function drawDiamond([x, y]: Point, halfWidth: number, halfHeight: number): string {
  return drawPolygon(
    [x, y - halfHeight],
    [x + halfWidth, y],
    [x, y + halfHeight],
    [x - halfWidth, y],
  );
}

export function drawSparkle(center: Point, radius: number): string {
  const curves = repeatShape(4, (index) => {
    const tip = getPolarPoint(center, radius, (index + 1) * 90);
    return `Q${formatPoint(center)} ${formatPoint(tip)}`;
  });
  return `${drawLine(getPolarPoint(center, radius, 0))}${curves}Z`;
}

/** A sine-like edge through `[startX, y]`, filled to the bottom of the canvas. `startX` ≤ 0. */
export function drawWave([startX, y]: Point, wavelength: number, amplitude: number): string {
  const step = wavelength / 2;
  const curves = repeatShape(Math.ceil((CANVAS_WIDTH - startX) / step), (index) => {
    const x = startX + index * step;
    const controlY = y + (index % 2 === 0 ? -2 : 2) * amplitude;
    return `Q${formatPoint([x + step / 2, controlY])} ${formatPoint([x + step, y])}`;
  });
  return `${drawLine([startX, CANVAS_HEIGHT], [startX, y])}${curves}V${CANVAS_HEIGHT}Z`;
}
