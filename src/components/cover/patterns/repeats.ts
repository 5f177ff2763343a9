import type { Random } from '../random';
import {
  CANVAS_HEIGHT,
  CANVAS_WIDTH,
  CENTER_X,
  drawArch,
  drawArcTo,
  drawCircle,
  drawDiamond,
  drawLens,
  drawLine,
  drawPolygon,
  drawRectangle,
  fillShapes,
  getPolarPoint,
  repeatInGrid,
  repeatShape,
  strokeShapes,
  type Layer,
  type Point,
} from './shapes';

const TILE_SIZE = 25;
const TILE_CORNER_RADIUS = TILE_SIZE * Math.SQRT1_2;

/** Fills a 4 × 3 grid with randomly rotated and coloured tiles. `drawTile` gets clockwise corners. */
function drawTiles(
  random: Random,
  drawTile: (corner: Point, next: Point, opposite: Point, previous: Point) => string,
): Layer[] {
  const shapesByColor = { base: '', accent: '', highlight: '' };
  for (let index = 0; index < 12; index++) {
    const center: Point = [
      ((index % 4) + 0.5) * TILE_SIZE,
      CANVAS_HEIGHT - (Math.floor(index / 4) + 0.5) * TILE_SIZE,
    ];
    const angle = random.pickItem([45, 135, 225, 315]);
    const isBaseTile = (index + Math.floor(index / 4)) % 2 === 0;
    const color = isBaseTile ? 'base' : random.pickItem(['accent', 'accent', 'highlight']);
    shapesByColor[color] += drawTile(
      getPolarPoint(center, TILE_CORNER_RADIUS, angle),
      getPolarPoint(center, TILE_CORNER_RADIUS, angle + 90),
      getPolarPoint(center, TILE_CORNER_RADIUS, angle + 180),
      getPolarPoint(center, TILE_CORNER_RADIUS, angle + 270),
    );
  }
  return (['base', 'accent', 'highlight'] as const).map((color) =>
    fillShapes(color, shapesByColor[color]),
  );
}

export function drawQuadrants(random: Random): Layer[] {
  return drawTiles(
    random,
    (corner, next, _opposite, previous) =>
      `${drawLine(corner, next)}${drawArcTo(previous, TILE_SIZE)}Z`,
  );
}

export function drawTriangles(random: Random): Layer[] {
  return drawTiles(random, (corner, next, opposite) => drawPolygon(corner, next, opposite));
}

export function drawPetals(random: Random): Layer[] {
  return drawTiles(random, (corner, _next, opposite) => drawLens(corner, opposite, TILE_SIZE));
}

export function drawScallops(random: Random): Layer[] {
  const radius = random.pickItem([12.5, 100 / 6]);
  const colors = [
    'base',
    'accent',
    random.pickItem(['base', 'highlight']),
    'base',
    'accent',
  ] as const;
  const rowColors = colors.slice(0, radius > 15 ? 4 : 5);
  return rowColors.map((color, row) =>
    fillShapes(
      color,
      repeatShape(5, (column) =>
        drawArch(
          [
            (column * 2 + (row % 2)) * radius,
            CANVAS_HEIGHT - (rowColors.length - 1 - row) * radius,
          ],
          radius,
        ),
      ),
    ),
  );
}

export function drawChevrons(random: Random): Layer[] {
  const segmentCount = random.pickItem([2, 4, 6]);
  const depth = 8 + 32 / segmentCount;
  const colors = ['base', 'accent', 'background', 'highlight', 'base'] as const;
  return colors.map((color, row) => {
    const edge = Array.from({ length: segmentCount + 1 }, (_, index): Point => [
      (index * CANVAS_WIDTH) / segmentCount,
      82 + row * 11 + (index % 2 === 0 ? depth : 0),
    ]);
    return fillShapes(
      color,
      drawPolygon(...edge, [CANVAS_WIDTH, CANVAS_HEIGHT], [0, CANVAS_HEIGHT]),
    );
  });
}

export function drawHarlequin(random: Random): Layer[] {
  const columnCount = random.pickItem([3, 4, 5]);
  const halfWidth = CANVAS_WIDTH / columnCount / 2;
  const halfHeight = 17;
  return [
    fillShapes(
      'base',
      repeatInGrid(columnCount, 2, (column, row) =>
        drawDiamond([(column * 2 + 1) * halfWidth, 99 + row * 34], halfWidth, halfHeight),
      ),
    ),
    fillShapes(
      'accent',
      repeatInGrid(columnCount + 1, 2, (column, row) =>
        drawDiamond([column * 2 * halfWidth, 116 + row * 34], halfWidth, halfHeight),
      ),
    ),
    fillShapes(
      'highlight',
      repeatInGrid(columnCount, 2, (column, row) =>
        drawDiamond([(column * 2 + 1) * halfWidth, 99 + row * 34], halfWidth / 4, halfHeight / 4),
      ),
    ),
  ];
}

export function drawDots(random: Random): Layer[] {
  const accentColumn = random.pickItem([1, 2, 3, 4]);
  const accentRow = random.pickItem([1, 2, 3]);

  function getCenter(column: number, row: number): Point {
    return [CENTER_X + (column - 2.5) * 14, 84 + row * 13.5];
  }

  return [
    fillShapes(
      'base',
      repeatInGrid(6, 5, (column, row) => drawCircle(getCenter(column, row), 2 + row * 0.95)),
    ),
    fillShapes('accent', drawCircle(getCenter(accentColumn, accentRow), 8)),
    fillShapes('highlight', drawCircle(getCenter(accentColumn, accentRow), 2.8)),
  ];
}

export function drawBars(random: Random): Layer[] {
  const bars = [0, 1, 2, 3, 4].map((index) =>
    drawRectangle([12 + index * 16.3, 137 - index * 10 + random.nextFloat(-4, 3)], 13.8, 70),
  );
  return [
    fillShapes('base', ...bars.slice(0, 3)),
    fillShapes('accent', ...bars.slice(3)),
    fillShapes('highlight', drawCircle([84, 84], 6.9)),
  ];
}

export function drawMaze(random: Random): Layer[] {
  const center: Point = [CENTER_X, 110];
  const walls = repeatShape(4, (index) => {
    const radius = 11 + index * 7;
    const startAngle = random.nextFloat(0, 360);
    const halfSweep = 180 - 240 / radius;
    return (
      drawLine(getPolarPoint(center, radius, startAngle)) +
      repeatShape(4, (part) =>
        drawArcTo(getPolarPoint(center, radius, startAngle + (halfSweep * (part + 1)) / 2), radius),
      )
    );
  });
  return [
    fillShapes('base', drawCircle(center, 35.5)),
    strokeShapes('highlight', 2, walls),
    fillShapes('accent', drawCircle(center, 6)),
  ];
}

export function drawRidgelines(random: Random): Layer[] {
  const peakX = random.nextFloat(36, 66);
  const accentRow = random.pickItem([2, 3, 4]);

  function drawRidge(row: number): string {
    const baseline = 101 + row * 6;
    const height = 24 - row * 3;
    return drawLine(
      ...Array.from({ length: 41 }, (_, index): Point => {
        const x = index * 2.5;
        return [x, baseline - height * Math.exp(-(((x - peakX) / 17) ** 2))];
      }),
    );
  }

  return [
    strokeShapes('base', 2, repeatShape(8, drawRidge)),
    strokeShapes('accent', 2.6, drawRidge(accentRow), drawRidge(accentRow + 1)),
    strokeShapes('highlight', 2.6, drawRidge(0)),
  ];
}

export function drawStripes(random: Random): Layer[] {
  const x = random.pickItem([52, 60, 68]);
  const colors = random.pickItem<Layer['color'][]>([
    ['base', 'accent', 'highlight'],
    ['highlight', 'accent', 'base'],
  ]);
  // Each stripe enters from the left edge and turns down to the bottom edge.
  return [...colors, 'background' as const].map((color, index) => {
    const radius = 42 - index * 10;
    const centerX = x - 18;
    return fillShapes(
      color,
      `${drawLine([0, CANVAS_HEIGHT], [0, 126 - radius], [centerX, 126 - radius])}${drawArcTo([centerX + radius, 126], radius)}V${CANVAS_HEIGHT}Z`,
    );
  });
}

export function drawLancets(random: Random): Layer[] {
  function drawWindow([x, y]: Point, halfWidth: number): string {
    const springY = y + halfWidth * Math.sqrt(3);
    const leftSide = drawLine([x - halfWidth, CANVAS_HEIGHT], [x - halfWidth, springY]);
    const radius = halfWidth * 2;
    return `${leftSide}${drawArcTo([x, y], radius)}${drawArcTo([x + halfWidth, springY], radius)}V${CANVAS_HEIGHT}Z`;
  }

  const [left, right] = [drawWindow([39.5, 108], 10), drawWindow([63.5, 108], 10)];
  return [
    strokeShapes('base', 1.2, drawWindow([CENTER_X, 74], 32)),
    fillShapes('base', drawWindow([CENTER_X, 79], 27.5)),
    fillShapes('accent', left, right),
    fillShapes(
      'base',
      repeatShape(3, (row) => drawRectangle([28, 125 + row * 8.5], 47, 1)),
    ),
    fillShapes('highlight', drawCircle([CENTER_X, 101], random.nextFloat(6, 8))),
  ];
}
