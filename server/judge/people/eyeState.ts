import { clamp, ramp } from '../../numbers';
import { smoothAcrossRetakes } from '../bodies/retakes';
import { isSameScene } from '../scene/sameScene';
import { computeHintStrength } from './eyeHints';
import { computeEyeOpenness } from './eyeOpenness';
import {
  computeEyeResolution,
  computeDetailVisibility,
  computeLineOfSight,
  computeSizeVisibility,
} from './eyeVisibility';
import { computePoseDifference } from './similarity';
import type { EyeAssessment, Observation, Track } from './types';

/** The `blink` from which eyes are closed. */
export const CLOSED_BLINK = 0.5;
/** The `eyeVisibility` from which eyes are read. */
export const MIN_EYE_VISIBILITY = 0.5;

/** A value at 0 and at 1 of some factor. */
type Range = [number, number];

/** By eye resolution: openness below this is closed in anyone. Narrow eyes in sunlight stay just above it. */
const MIN_OPENNESS: Range = [0.095, 0.155];
/** Nine in ten fully shut eyes measure below this. */
const SHUT_OPENNESS = 0.17;
/** A reading this close below its threshold is called half shut, and costs less than a certain blink. */
const MIN_HALF_SHUT_RANGE = 0.04;
/** Openness above this is open in anyone, so that one wide-eyed frame does not turn the others into blinks. */
const MAX_HALF_SHUT_OPENNESS = 0.325;
/** By comparability: the fraction of their own reference frame's openness below which a person's eyes are closed. */
const CLOSED_RATIO: Range = [0.52, 0.83];
/** Between scenes the light differs and the match is less certain, so comparability stops here. */
const OTHER_SCENE_COMPARABILITY = 0.6;
/** By eye resolution: the openness that a certain hint removes. It never takes wide open eyes to closed. */
const HINT_OPENNESS: Range = [0.07, 0.04];
/** The phone reads some narrow eyes as closed in every frame, so this fraction of a constant hint is ignored. */
const CONSTANT_HINT_DISCOUNT = 0.6;
/** A hint of this strength lets a face that is too small to read alone count as closed. */
const MIN_CONFIRMING_HINT = 0.5;
/** Openness varies by about this much between frames of the same open eyes on a small face. */
const OPENNESS_NOISE = 0.1;
/** By eye resolution: shifted copies of one photo differ by this much, so closer readings are averaged. */
const OPENNESS_JITTER: Range = [0.025, 0.012];

interface EyeReading extends Observation {
  /** Includes the phone's hint. */
  openness: number;
  visibility: number;
  isReadableWithHint: boolean;
}

const interpolate = ([start, end]: Range, fraction: number) => start + (end - start) * fraction;

function readEyes(track: Track): EyeReading[] {
  const frames = track.map(({ face }) => face);
  const opennessByFrame = frames.map(computeEyeOpenness);
  const hintStrengths = track.map(computeHintStrength);
  const constantHint = track.length > 1 ? CONSTANT_HINT_DISCOUNT * Math.min(...hintStrengths) : 0;
  return track.map((observation, index) => {
    const { face } = observation;
    const hintOffset =
      (hintStrengths[index] - constantHint) * interpolate(HINT_OPENNESS, computeEyeResolution(face));
    const jitter = interpolate(OPENNESS_JITTER, computeEyeResolution(face));
    const visibilityAtAnySize = Math.min(
      computeLineOfSight(observation),
      computeDetailVisibility(face, frames),
    );
    return {
      ...observation,
      openness: smoothAcrossRetakes(opennessByFrame[index], opennessByFrame, jitter) - hintOffset,
      visibility: Math.min(visibilityAtAnySize, computeSizeVisibility(face)),
      isReadableWithHint:
        visibilityAtAnySize >= MIN_EYE_VISIBILITY && hintStrengths[index] >= MIN_CONFIRMING_HINT,
    };
  });
}

/** 1 if only the lids can explain lower openness than in `reference`; 0 if size, a smile, pose or image quality can. */
const computeComparability = (
  { face, photo }: Observation,
  { face: reference, photo: referencePhoto }: Observation,
): number =>
  Math.min(
    isSameScene(photo, referencePhoto) ? 1 : OTHER_SCENE_COMPARABILITY,
    computeEyeResolution(face),
    computeEyeResolution(reference),
    ramp(face.expression.smile, 0.8, 0.3),
    ramp(computePoseDifference(face, reference), 25, 6),
    ramp(Math.abs(reference.sharpness - face.sharpness), 0.5, 0.15),
    ramp(face.light.underlit - reference.light.underlit, 0.6, 0.2),
  );

function computeBlink(reading: EyeReading, reference: EyeReading): number {
  const { face, openness } = reading;
  const minOpenness = interpolate(MIN_OPENNESS, computeEyeResolution(face));
  const ratio = interpolate(CLOSED_RATIO, computeComparability(reading, reference));
  const threshold = clamp(ratio * reference.openness, minOpenness, MAX_HALF_SHUT_OPENNESS);
  if (openness >= threshold) {
    const openRange = Math.max(reference.openness - threshold, OPENNESS_NOISE);
    return (CLOSED_BLINK * (reference.openness - openness)) / openRange;
  }
  const shutOpenness = Math.min(SHUT_OPENNESS, threshold - MIN_HALF_SHUT_RANGE);
  return interpolate([CLOSED_BLINK, 1], ramp(openness, threshold, shutOpenness));
}

/** Judges one person's eyes in each of their frames, against an absolute threshold and their own best frame. */
export function assessEyes(track: Track): EyeAssessment[] {
  const readings = readEyes(track);
  const readableFrames = readings.filter(({ visibility }) => visibility >= MIN_EYE_VISIBILITY);
  return readings.map((reading) => {
    // With the frame as its own reference, only the absolute threshold applies.
    const blink = Math.max(
      ...[reading, ...readableFrames].map((reference) => computeBlink(reading, reference)),
    );
    const isClosed = blink >= CLOSED_BLINK;
    const eyeVisibility = reading.visibility;
    const isKnown = readableFrames.includes(reading) || (isClosed && reading.isReadableWithHint);
    return isKnown
      ? { eyes: isClosed ? 'closed' : 'open', blink, eyeVisibility }
      : { eyes: 'unknown', blink: 0, eyeVisibility };
  });
}
