import type { Random } from '../random';
import {
  CANVAS_HEIGHT,
  CANVAS_WIDTH,
  CENTER_X,
  drawCircle,
  drawLine,
  drawPolygon,
  drawRectangle,
  drawSparkle,
  drawWave,
  fillShapes,
  getPolarPoint,
  repeatInGrid,
  repeatShape,
  strokeShapes,
  type Layer,
  type Point,
} from './shapes';

export function drawWaves(random: Random): Layer[] {
  const wavelength = random.pickItem([36, 48, 64]);
  const drift = random.pickItem([0, 5, 9]);
  const colors = [
    'base',
    'accent',
    'base',
    random.pickItem(['accent', 'highlight']),
    'base',
  ] as const;
  return colors.map((color, index) =>
    fillShapes(color, drawWave([-drift * index, 90 + index * 12.5], wavelength, wavelength / 11)),
  );
}

export function drawSunset(random: Random): Layer[] {
  const radius = random.nextFloat(22, 30);
  const x = random.pickItem([CENTER_X, CENTER_X, 64]);
  return [
    fillShapes('accent', drawCircle([x, 109], radius)),
    fillShapes('background', drawRectangle([0, 115], CANVAS_WIDTH, 35)),
    fillShapes(
      'base',
      repeatShape(6, (row) => drawRectangle([0, 115 + row * 6], CANVAS_WIDTH, 2 + row * 0.8)),
    ),
    fillShapes(
      'highlight',
      repeatShape(4, (row) => {
        const halfWidth = radius * (0.8 - row * 0.19);
        return drawRectangle([x - halfWidth, 121 + row * 6], halfWidth * 2, 2.8 + row * 0.8);
      }),
    ),
  ];
}

function drawPeak([x, y]: Point, height: number, slope: number): string {
  return drawPolygon([x, y], [x + height * slope, y + height], [x - height * slope, y + height]);
}

export function drawMountains(random: Random): Layer[] {
  const side = random.pickItem([-1, 1]);
  const [x, y] = [CENTER_X - side * random.nextFloat(12, 22), random.nextFloat(82, 90)];
  return [
    fillShapes('accent', drawCircle([CENTER_X + side * 24, 91], random.nextFloat(8, 12))),
    fillShapes('base', drawPeak([x, y], 70, 0.8), drawPeak([x + side * 46, 108], 50, 0.9)),
    fillShapes(
      'highlight',
      drawPolygon(
        [x, y],
        [x + 12.8, y + 16],
        [x + 6, y + 13],
        [x + 1, y + 19],
        [x - 5, y + 13],
        [x - 12.8, y + 16],
      ),
    ),
    fillShapes('accent', drawPeak([x + side * 28, 122], 30, 1.7)),
  ];
}

export function drawHills(random: Random): Layer[] {
  const offset = random.nextFloat(0, 70);
  return [
    fillShapes('highlight', drawCircle([random.nextFloat(30, 74), 96], random.nextFloat(13, 18))),
    fillShapes('base', drawWave([-offset, 108], 150, 8)),
    fillShapes('accent', drawWave([-offset - 70, 124], 160, 9)),
    fillShapes('background', drawWave([-offset - 10, 142], 170, 7)),
  ];
}

function drawPine([x, y]: Point, height: number): string {
  const tiers = repeatShape(3, (tier) =>
    drawPeak([x, y + tier * height * 0.2], height * (0.32 + tier * 0.08), 0.55),
  );
  return tiers + drawRectangle([x - 1.2, y + height * 0.8], 2.4, CANVAS_HEIGHT);
}

export function drawPines(random: Random): Layer[] {
  const x = random.pickItem([32, 70]);
  return [
    fillShapes('highlight', drawCircle([103 - x, 90], random.nextFloat(9, 13))),
    fillShapes(
      'base',
      repeatShape(6, (index) => drawPine([index * 20 + 2, random.nextFloat(96, 110)], 44)),
      drawRectangle([0, 140], CANVAS_WIDTH, 10),
    ),
    fillShapes('accent', drawPine([x, random.nextFloat(82, 90)], 62)),
  ];
}

export function drawSkyline(random: Random): Layer[] {
  const roofs = Array.from(
    { length: 5 },
    (_, index) => random.nextFloat(0, 14) + (index % 2 === 0 ? 108 : 90),
  );
  const windows = roofs.map((roof, index) =>
    repeatInGrid(3, 7, (column, row) =>
      random.nextFloat(0, 1) < 0.4
        ? drawRectangle([index * 20 + 4 + column * 4.6, roof + 5 + row * 7], 2.4, 3.6)
        : '',
    ),
  );
  return [
    fillShapes('accent', drawCircle([random.nextFloat(40, 64), 100], 24)),
    fillShapes(
      'base',
      ...roofs.map((roof, index) => drawRectangle([index * 20 + 0.6, roof], 18.8, 70)),
    ),
    fillShapes('highlight', ...windows),
  ];
}

export function drawCrescent(random: Random): Layer[] {
  const center: Point = [CENTER_X, 108];
  const angle = random.pickItem([-60, -35, 35, 60]);
  const shadowCenter = getPolarPoint(center, 10, angle);
  return [
    fillShapes('accent', drawCircle(center, 25)),
    fillShapes('background', drawCircle(shadowCenter, 21)),
    strokeShapes('base', 1, drawCircle(center, 31)),
    fillShapes(
      'highlight',
      ...[48, 125, 235, 305].map((starAngle) =>
        drawSparkle(
          getPolarPoint(center, 41, starAngle + random.nextFloat(-6, 6)),
          random.nextFloat(2.5, 4.5),
        ),
      ),
    ),
  ];
}

export function drawOrbits(random: Random): Layer[] {
  const center: Point = [random.pickItem([36, CENTER_X, 68]), 126];
  const angle = random.nextFloat(-35, 35);
  return [
    strokeShapes(
      'base',
      1.1,
      repeatShape(4, (index) => drawCircle(center, 20 + index * 9.5)),
    ),
    fillShapes(
      'accent',
      drawCircle(center, 11),
      drawCircle(getPolarPoint(center, 48.5, -angle), 2.6),
    ),
    fillShapes(
      'highlight',
      drawCircle(getPolarPoint(center, 39, angle - 25), 5),
      drawCircle(getPolarPoint(center, 20, angle + 70), 2.8),
    ),
  ];
}

export function drawPlanet(random: Random): Layer[] {
  const center: Point = [CENTER_X, 111];
  const tilt = random.pickItem([-24, -14, 14, 24]);
  const [startX, startY] = getPolarPoint(center, 41, tilt - 90);
  const [endX, endY] = getPolarPoint(center, 41, tilt + 90);
  const backRing = `M${startX} ${startY}A41 10 ${tilt} 0 1 ${endX} ${endY}`;
  const frontRing = `M${endX} ${endY}A41 10 ${tilt} 0 1 ${startX} ${startY}`;
  return [
    fillShapes('base', drawCircle(center, 33)),
    strokeShapes('highlight', 2.4, backRing),
    fillShapes('accent', drawCircle(center, 22)),
    strokeShapes('highlight', 2.4, frontRing),
    fillShapes(
      'highlight',
      drawSparkle([CENTER_X + Math.sign(tilt) * 34, 84], 4),
      drawSparkle([CENTER_X - Math.sign(tilt) * 35, 138], 3),
    ),
  ];
}

export function drawSailboat(random: Random): Layer[] {
  const x = random.nextFloat(40, 62);
  const side = random.pickItem([-1, 1]);
  return [
    fillShapes('highlight', drawPolygon([x, 78], [x, 117], [x + side * 25, 117])),
    fillShapes(
      'accent',
      drawPolygon([x - side * 3, 88], [x - side * 3, 117], [x - side * 20, 117]),
      drawPolygon([x - 25, 120], [x + 25, 120], [x + 15, 133], [x - 15, 133]),
    ),
    fillShapes('base', drawWave([0, 130], 25, 2)),
    strokeShapes('background', 1.2, drawLine([14, 139], [44, 139]), drawLine([56, 144], [90, 144])),
  ];
}
