/** x and y in face widths from the centre of the face. */
export type Offset = [number, number];

/** The joints of one side. x is positive away from the midline of the body. */
type SidePose = Record<'shoulder' | 'elbow' | 'wrist' | 'hip' | 'knee' | 'ankle', Offset>;
export type Pose = [SidePose, SidePose];

const STRAIGHT_SIDE: SidePose = {
  shoulder: [1, 1.2],
  elbow: [1.2, 2.8],
  wrist: [1.25, 4.3],
  hip: [0.55, 4.3],
  knee: [0.55, 6.6],
  ankle: [0.55, 8.8],
};
const HAND_ON_HIP: Partial<SidePose> = { elbow: [2, 2.6], wrist: [1.1, 3.7] };
const HUNCHED: Partial<SidePose> = {
  shoulder: [1.1, 0.1],
  elbow: [1.7, 1.7],
  wrist: [0.9, 3],
  hip: [0.55, 3.2],
  knee: [0.55, 5.5],
  ankle: [0.55, 7.7],
};

const createPose = (left: Partial<SidePose>, right: Partial<SidePose>): Pose => [
  { ...STRAIGHT_SIDE, ...left },
  { ...STRAIGHT_SIDE, ...right },
];

export const POSES = {
  relaxed: createPose({}, HAND_ON_HIP),
  stiff: createPose({}, {}),
  slouched: createPose(HUNCHED, HUNCHED),
  handOverFace: createPose({ elbow: [1.1, 2.3], wrist: [0.25, 0.6] }, HAND_ON_HIP),
  handUnderChin: createPose({ elbow: [1.3, 2.8], wrist: [0.5, 1.6] }, HAND_ON_HIP),
  armOutstretched: createPose({ elbow: [2, 2.4], wrist: [3.3, 2.9] }, HAND_ON_HIP),
  waving: createPose({ elbow: [2.3, 1.9], wrist: [2.5, 0.5] }, HAND_ON_HIP),
  armRaised: createPose({ elbow: [1.1, -0.4], wrist: [0.4, -1.8] }, HAND_ON_HIP),
};

/** The offsets of `pose` in image orientation: the person's left side is on the right. */
export const orientPose = ([left, right]: Pose): Pose => [
  left,
  Object.fromEntries(Object.entries(right).map(([joint, [x, y]]) => [joint, [-x, y]])) as SidePose,
];
