import { middle, type Vector } from './vector';

/** Places in MediaPipe's face mesh, down the middle of the face. */
export const MIDLINE = {
  forehead: 10,
  browGap: 9,
  noseBridge: 168,
  nose: 1,
  noseBase: 2,
  upperLipTop: 0,
  upperLip: 13,
  lowerLip: 14,
  lowerLipBottom: 17,
  chin: 152,
};

/** Places that each side has, the picture's left first. The irises follow the mesh's 468 points. */
export const SIDES = {
  outerCorner: [33, 263],
  innerCorner: [133, 362],
  upperLidOuter: [160, 387],
  upperLid: [159, 386],
  upperLidInner: [158, 385],
  lowerLidOuter: [144, 373],
  lowerLid: [145, 374],
  lowerLidInner: [153, 380],
  iris: [468, 469],
  browInner: [107, 336],
  brow: [105, 334],
  browOuter: [70, 300],
  temple: [54, 284],
  ear: [234, 454],
  cheekbone: [118, 347],
  cheek: [50, 280],
  nostril: [129, 358],
  mouthCorner: [61, 291],
  jaw: [172, 397],
  jowl: [149, 378],
};

export type Side = Record<keyof typeof SIDES, Vector>;

/** In photo pixels. The side on the photo's left comes first. */
export interface Landmarks {
  midline: Record<keyof typeof MIDLINE, Vector>;
  sides: [Side, Side];
}

export function mapPlaces<Name extends string, From>(
  places: Record<Name, From>,
  toPoint: (place: From, name: Name) => Vector,
): Record<Name, Vector> {
  const mapped = {} as Record<Name, Vector>;
  for (const name in places) mapped[name] = toPoint(places[name], name);
  return mapped;
}

export const mapLandmarks = ({ midline, sides }: Landmarks, move: (point: Vector) => Vector): Landmarks => ({
  midline: mapPlaces(midline, move),
  sides: [mapPlaces(sides[0], move), mapPlaces(sides[1], move)],
});

export function averageLandmarks(a: Landmarks, b: Landmarks): Landmarks {
  const average = <Name extends string>(one: Record<Name, Vector>, other: Record<Name, Vector>) =>
    mapPlaces(one, (point, name) => middle([point, other[name]]));
  return {
    midline: average(a.midline, b.midline),
    sides: [average(a.sides[0], b.sides[0]), average(a.sides[1], b.sides[1])],
  };
}

export const eyeCentre = (side: Side): Vector => middle([side.innerCorner, side.outerCorner]);
