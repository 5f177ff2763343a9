import type { Random } from '../random';
import * as landscapes from './landscapes';
import * as motifs from './motifs';
import * as repeats from './repeats';
import type { Layer } from './shapes';

export const COVER_PATTERNS = {
  waves: landscapes.drawWaves,
  sunset: landscapes.drawSunset,
  mountains: landscapes.drawMountains,
  hills: landscapes.drawHills,
  pines: landscapes.drawPines,
  skyline: landscapes.drawSkyline,
  crescent: landscapes.drawCrescent,
  orbits: landscapes.drawOrbits,
  planet: landscapes.drawPlanet,
  sailboat: landscapes.drawSailboat,
  arches: motifs.drawArches,
  sunburst: motifs.drawSunburst,
  eye: motifs.drawEye,
  keyhole: motifs.drawKeyhole,
  doorway: motifs.drawDoorway,
  sprig: motifs.drawSprig,
  flower: motifs.drawFlower,
  overlap: motifs.drawOverlap,
  compass: motifs.drawCompass,
  towers: motifs.drawTowers,
  stairs: motifs.drawStairs,
  columns: motifs.drawColumns,
  quadrants: repeats.drawQuadrants,
  triangles: repeats.drawTriangles,
  petals: repeats.drawPetals,
  scallops: repeats.drawScallops,
  chevrons: repeats.drawChevrons,
  harlequin: repeats.drawHarlequin,
  dots: repeats.drawDots,
  bars: repeats.drawBars,
  maze: repeats.drawMaze,
  ridgelines: repeats.drawRidgelines,
  stripes: repeats.drawStripes,
  lancets: repeats.drawLancets,
} satisfies Record<string, (random: Random) => Layer[]>;

export type CoverPatternName = keyof typeof COVER_PATTERNS;
