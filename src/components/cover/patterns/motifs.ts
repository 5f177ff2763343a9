import type { Random } from '../random';
import {
  CANVAS_HEIGHT,
  CENTER_X,
  drawArch,
  drawCircle,
  drawLens,
  drawLine,
  drawPolygon,
  drawRectangle,
  drawSparkle,
  fillShapes,
  getPolarPoint,
  repeatShape,
  strokeShapes,
  type Layer,
  type Point,
} from './shapes';

export function drawArches(random: Random): Layer[] {
  const step = random.pickItem([8, 9.5]);
  const colors = random.pickItem<Layer['color'][]>([
    ['base', 'accent', 'base', 'background'],
    ['accent', 'highlight', 'base', 'background'],
    ['base', 'accent', 'highlight', 'background'],
  ]);
  return colors.map((color, index) =>
    fillShapes(color, drawArch([CENTER_X, 120], 40 - index * step)),
  );
}

export function drawSunburst(random: Random): Layer[] {
  const center: Point = [CENTER_X, CANVAS_HEIGHT];
  const rayCount = random.pickItem([9, 11, 13]);
  const step = 180 / rayCount;

  function drawRays(length: number, firstAngle: number, count: number, spread: number): string {
    return repeatShape(count, (index) => {
      const angle = firstAngle + index * step;
      return drawPolygon(
        center,
        getPolarPoint(center, length, angle - spread),
        getPolarPoint(center, length, angle + spread),
      );
    });
  }

  return [
    fillShapes('base', drawRays(72, -90 + step / 2, rayCount, step / 4)),
    fillShapes('highlight', drawRays(54, -90 + step, rayCount - 1, step / 12)),
    fillShapes('background', drawCircle(center, 29)),
    fillShapes('accent', drawCircle(center, 25)),
  ];
}

export function drawEye(random: Random): Layer[] {
  const center: Point = [CENTER_X, 112];
  const irisX = CENTER_X + random.pickItem([-8, 0, 8]);
  const lashes = repeatShape(16, (index) =>
    drawLine(center, getPolarPoint(center, index % 2 === 0 ? 34 : 30, index * 22.5)),
  );
  return [
    strokeShapes('base', 2, lashes),
    fillShapes('background', drawLens([5, 112], [98, 112], 58)),
    fillShapes('highlight', drawLens([13, 112], [90, 112], 49)),
    fillShapes('accent', drawCircle([irisX, 112], 14)),
    fillShapes('background', drawCircle([irisX, 112], random.nextFloat(5, 7.5))),
  ];
}

export function drawKeyhole(random: Random): Layer[] {
  const center: Point = [CENTER_X, 110];
  const frame = random.nextBoolean() ? drawCircle(center, 33) : drawArch([CENTER_X, 106], 29);
  return [
    fillShapes('base', frame),
    strokeShapes('highlight', 0.8, frame),
    fillShapes(
      'accent',
      drawCircle([CENTER_X, 101], 10),
      drawPolygon([CENTER_X, 94], [CENTER_X + 10, 131], [CENTER_X - 10, 131]),
    ),
  ];
}

export function drawDoorway(random: Random): Layer[] {
  const x = random.pickItem([36, CENTER_X, 67]);
  const beamX = x + (CENTER_X - x) * 2;
  return [
    fillShapes('base', drawArch([x, 99], 21, 126), drawRectangle([0, 126], 100, 24)),
    fillShapes('accent', drawArch([x, 99], 14, 126)),
    fillShapes(
      'highlight',
      drawPolygon(
        [x - 14, 126],
        [x + 14, 126],
        [beamX + 34, CANVAS_HEIGHT],
        [beamX - 34, CANVAS_HEIGHT],
      ),
    ),
    fillShapes('background', drawCircle([x, 108], 2.6), drawArch([x, 115], 3.6, 126)),
  ];
}

export function drawSprig(random: Random): Layer[] {
  const spread = random.nextFloat(48, 62);

  function drawLeaves(firstSide: number): string {
    return repeatShape(3, (row) => {
      const node: Point = [CENTER_X, 110 + row * 17];
      const side = row % 2 === 0 ? firstSide : -firstSide;
      return drawLens(node, getPolarPoint(node, 28 + row * 6, side * spread), 21 + row * 5);
    });
  }

  return [
    fillShapes('base', drawLeaves(1)),
    fillShapes('accent', drawLeaves(-1)),
    strokeShapes('highlight', 1.2, drawLine([CENTER_X, 100], [CENTER_X, CANVAS_HEIGHT])),
    fillShapes('highlight', drawLens([CENTER_X, 102], [CENTER_X, 76], 19)),
  ];
}

export function drawFlower(random: Random): Layer[] {
  const center: Point = [CENTER_X, 110];
  const petalCount = random.pickItem([6, 8, 10]);

  function drawPetals(length: number, phase: number): string {
    return repeatShape(petalCount, (index) => {
      const tip = getPolarPoint(center, length, ((index + phase) * 360) / petalCount);
      return drawLens(center, tip, length * (0.42 + petalCount * 0.05));
    });
  }

  return [
    fillShapes('base', drawPetals(35, 0.5)),
    fillShapes('accent', drawPetals(33, 0)),
    fillShapes('highlight', drawCircle(center, 7)),
  ];
}

export function drawOverlap(random: Random): Layer[] {
  const center: Point = [CENTER_X, 111];
  const [radius, offset] = [25, 14];
  const angle = random.pickItem([30, 50, 130, 150]);
  const halfChord = Math.sqrt(radius ** 2 - offset ** 2);
  return [
    fillShapes('base', drawCircle(getPolarPoint(center, -offset, angle), radius)),
    fillShapes('accent', drawCircle(getPolarPoint(center, offset, angle), radius)),
    fillShapes(
      'highlight',
      drawLens(
        getPolarPoint(center, halfChord, angle - 90),
        getPolarPoint(center, halfChord, angle + 90),
        radius,
      ),
    ),
  ];
}

export function drawCompass(random: Random): Layer[] {
  const center: Point = [CENTER_X, 110];
  const rotation = random.pickItem([0, 0, 15, -15]);

  function drawFacets(length: number, firstAngle: number, side: number): string {
    return repeatShape(4, (index) => {
      const angle = rotation + firstAngle + index * 90;
      return drawPolygon(
        center,
        getPolarPoint(center, length, angle),
        getPolarPoint(center, 9.5, angle + side * 45),
      );
    });
  }

  return [
    strokeShapes('base', 1.2, drawCircle(center, 24), drawCircle(center, 28)),
    fillShapes('base', drawFacets(23, 45, 1), drawFacets(23, 45, -1)),
    fillShapes('accent', drawFacets(35, 0, 1)),
    fillShapes('highlight', drawFacets(35, 0, -1)),
  ];
}

export function drawTowers(random: Random): Layer[] {
  const towers = [51.5, 31.5, 71.5, 14, 89].map((x, index): Point => [
    x,
    100 + Math.ceil(index / 2) * 12 + random.nextFloat(0, 7),
  ]);
  return [
    fillShapes(
      'base',
      ...towers.map(([x, y]) => drawRectangle([x - 6.5, y], 13, 60)),
      drawRectangle([0, 138], 100, 12),
    ),
    fillShapes(
      'accent',
      ...towers.map(([x, y]) => drawPolygon([x, y - 22], [x + 8.5, y], [x - 8.5, y])),
    ),
    fillShapes(
      'highlight',
      ...towers.map(([x, y]) => drawArch([x, y + 7], 1.8, y + 11)),
      drawArch([CENTER_X, 141], 4.5),
      drawSparkle([random.pickItem([20, 83]), 84], 4.5),
    ),
  ];
}

export function drawStairs(random: Random): Layer[] {
  const stepCount = random.pickItem([5, 6, 7]);
  const side = random.pickItem([-1, 1]);
  const [run, rise] = [100 / stepCount, 56 / stepCount];

  function drawFlight(drop: number): string {
    return repeatShape(stepCount, (index) =>
      drawRectangle([side * index * run, CANVAS_HEIGHT - (index + 1) * rise + drop], 100, rise + 1),
    );
  }

  const moonCenter: Point = [CENTER_X - side * random.nextFloat(12, 24), 98];
  return [
    fillShapes('highlight', drawCircle(moonCenter, random.nextFloat(9, 13))),
    fillShapes('accent', drawFlight(0)),
    fillShapes('base', drawFlight(rise * 2)),
  ];
}

export function drawColumns(random: Random): Layer[] {
  const columnCount = random.pickItem([4, 5, 6]);
  const pitch = 62 / (columnCount - 1);
  return [
    fillShapes('accent', drawPolygon([CENTER_X, 80], [91, 99], [12, 99])),
    fillShapes(
      'highlight',
      drawCircle([CENTER_X, 92], 3.2),
      repeatShape(columnCount, (index) => drawRectangle([17.5 + index * pitch, 107], 6, 28)),
    ),
    fillShapes(
      'base',
      drawRectangle([14, 101], 75, 4.5),
      drawRectangle([12, 136.5], 79, 5),
      drawRectangle([0, 143], 100, 7),
    ),
  ];
}
