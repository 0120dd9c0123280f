// Outlines of a midsagittal section of a head that faces left.
import type { Posture } from './articulations';
import { createSpline, getMidpoint, type Point } from './geometry';
import type { TongueContour } from './tongueContours';

export const VIEW_BOX_SIZE = 240;

const LIP_CLOSURE_Y = 118;
const UPPER_LIP_TRAVEL = 7;
const LOWER_LIP_TRAVEL = 27;

/** The nose, the roof of the nasal cavity and the back wall of the throat. */
export const SKULL_PATH =
  'M74 0C69 18 52 37 37 53C28 63 35 75 46 73C56 71 61 59 74 49C88 38 104 33 126 33' +
  'C170 33 204 46 204 86V240H240V0Z';
export const CAVITY_PATH = 'M44 72L80 20H220V240H170L150 200L80 180L64 156V100L57 80Q52 74 44 72Z';
export const UPPER_TOOTH_PATH =
  'M69 98Q74 93 80 99C80 106 76 113 72 118Q70 120 69 117C67 111 67 104 69 98Z';
/** At `jawOpening` 0. */
export const LOWER_TOOTH_PATH =
  'M74 137Q80 142 85 136C84 130 80 124 76 119Q74 117 73 120C72 126 72 132 74 137Z';

// prettier-ignore
const HARD_PALATE: Point[] = [[78, 100], [88, 97], [97, 88], [112, 80], [132, 78], [152, 81]];
// prettier-ignore
const RAISED_SOFT_PALATE: Point[] = [[170, 85], [184, 93], [191, 105], [197, 102], [202, 92], [208, 78], [196, 67]];
// prettier-ignore
const LOWERED_SOFT_PALATE: Point[] = [[167, 87], [177, 98], [182, 113], [188, 113], [189, 98], [184, 80], [171, 68]];
// prettier-ignore
const NASAL_FLOOR: Point[] = [[150, 62], [112, 59], [80, 63], [58, 77]];

export function getJawOffset({ jawOpening }: Posture): Point {
  return [jawOpening * 4, jawOpening * 24];
}

/** From the outer face of the lip, over its edge, to its inner face. */
export function getUpperLipPoints(posture: Posture): Point[] {
  const protrusion = getLipProtrusion(posture);
  const edgeY = LIP_CLOSURE_Y - posture.lipOpening * UPPER_LIP_TRAVEL;
  return [
    [53 - protrusion * 0.3, 90],
    [46 - protrusion * 0.9, edgeY - 13],
    [46 - protrusion, edgeY - 4],
    [56 - protrusion * 0.8, edgeY],
    [66, edgeY - 3],
  ];
}

/** From the outer face of the lip, over its edge, to its inner face. */
export function getLowerLipPoints(posture: Posture): Point[] {
  const protrusion = getLipProtrusion(posture);
  const [jawX] = getJawOffset(posture);
  const edgeY = LIP_CLOSURE_Y + posture.lipOpening * LOWER_LIP_TRAVEL;
  return [
    [56 + jawX - protrusion * 0.2, edgeY + 27],
    [48 + jawX - protrusion * 0.9, edgeY + 14],
    [47 + jawX - protrusion, edgeY + 4],
    [57 + jawX - protrusion * 0.8, edgeY - 1],
    [69 + jawX, edgeY + 3],
  ];
}

/** The upper lip, the hard palate and the soft palate. */
export function createUpperJawPath(posture: Posture, isSoftPalateLowered: boolean): string {
  const lipPoints = getUpperLipPoints(posture);
  const softPalate = isSoftPalateLowered ? LOWERED_SOFT_PALATE : RAISED_SOFT_PALATE;
  return `${createSpline([...lipPoints, [69, 102], ...HARD_PALATE, ...softPalate, ...NASAL_FLOOR, lipPoints[0]])}Z`;
}

/** The neck, the chin, the lower lip, the floor of the mouth and the epiglottis. */
export function createLowerJawPath(posture: Posture): string {
  const [jawX, jawY] = getJawOffset(posture);
  // prettier-ignore
  const points: Point[] = [
    [146, 244], [136, 214 + jawY * 0.4], [110, 198 + jawY * 0.8],
    [76 + jawX, 195 + jawY], [57 + jawX, 185 + jawY], [54 + jawX, 167 + jawY],
    ...getLowerLipPoints(posture),
    [73 + jawX, 135 + jawY], [85 + jawX, 136 + jawY], [94 + jawX, 154 + jawY],
    [114, 170 + jawY * 0.8], [144, 180 + jawY * 0.4], [168, 185],
    [181, 174], [184, 180], [178, 200], [178, 244],
  ];
  return `${createSpline(points)}Z`;
}

/** The base of the tongue extends under the lower jaw, which is drawn over it. */
export function createTonguePath(posture: Posture): string {
  const [jawX, jawY] = getJawOffset(posture);
  return `${createSpline([[96 + jawX, 162 + jawY], ...posture.tongue, [166, 194]])}L120 196Z`;
}

/** The centre line of the airway, from the larynx to above the front of the tongue. */
export function getAirwayPoints(tongue: TongueContour): Point[] {
  const [, , , front, centre, back, root] = tongue;
  return [
    [192, 204],
    getMidpoint(root, [206, 150]),
    getMidpoint(back, [184, 102]),
    getMidpoint(centre, [146, 80]),
    getMidpoint(front, [112, 82]),
  ];
}

/** The y coordinate halfway between the edges of the lips. */
export function getLipGapY({ lipOpening }: Posture): number {
  return LIP_CLOSURE_Y + (lipOpening * (LOWER_LIP_TRAVEL - UPPER_LIP_TRAVEL)) / 2;
}

/** Rounding pushes the lips forward much further than spreading pulls them back. */
function getLipProtrusion({ lipRounding }: Posture): number {
  return lipRounding * (lipRounding > 0 ? 15 : 4);
}
