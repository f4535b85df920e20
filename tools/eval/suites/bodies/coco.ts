import type { Box, Point, Size } from '../../../../server/geometry';
import type { LabelledPhoto } from '../../data';

/** Indices of COCO's keypoints. Paired keypoints list the left one first. */
export const KEYPOINT_INDICES = {
  head: [0, 1, 2, 3, 4],
  shoulders: [5, 6],
  elbows: [7, 8],
  wrists: [9, 10],
  hips: [11, 12],
  knees: [13, 14],
  ankles: [15, 16],
};

/** The human annotation of the one person in a `limbs-coco` photo. */
export interface Annotation extends Size {
  box: Box;
  /** The annotated keypoints among `indices`, in that order. */
  getKeypoints(indices: number[]): Point[];
}

export function parseAnnotation({ label }: LabelledPhoto): Annotation {
  const [x, y, width, height] = label.box_xywh.split(' ').map(Number);
  const values = label.keypoints.split(' ').map(Number);
  return {
    width: Number(label.width),
    height: Number(label.height),
    box: { x, y, width, height },
    getKeypoints: (indices) =>
      indices
        .filter((index) => values[3 * index + 2] > 0)
        .map((index) => ({ x: values[3 * index], y: values[3 * index + 1] })),
  };
}
