import { FLAW_CODES, type FlawCode, type PhotoHint, type Purpose } from '@winnow/contract';

import type { Measurements } from '../vision/measure';
import { CAUSES } from './causes';
import { BODY_CHECKS } from './checks/bodies';
import { FACE_CHECKS } from './checks/faces';
import { PORTRAIT_CHECKS } from './checks/portrait';
import { SCENE_CHECKS } from './checks/scene';
import { findUnmetRequirement } from './contentRequirements';
import { classifyContentTypes } from './contentType';
import { isNearDuplicate } from './flaws/nearDuplicate';
import { identifyPeople } from './people';
import { EMPHASES, type ContentRequirement, type Emphasis } from './purposes';
import { rankPhotos, type Standing } from './rank';
import { scorePhoto, type Scores } from './score';
import type { Shot } from './shot';

export interface Judgement extends Scores, Standing {
  /** Zero-based index of the photo in the upload. */
  index: number;
  shot: Shot;
  flaws: FlawCode[];
  unmetRequirement?: ContentRequirement;
}

const CHECKS = [...FACE_CHECKS, ...PORTRAIT_CHECKS, ...BODY_CHECKS, ...SCENE_CHECKS];

/** Score multiplier for a photo that fails the purpose's content requirement. It lowers Great to Shareable. */
const UNMET_REQUIREMENT_FACTOR = 0.8;

function buildShots(photos: (Measurements & { hint: PhotoHint })[]): Shot[] {
  const photosWithPeople = identifyPeople(photos).map((people, index) => ({
    ...photos[index],
    people,
  }));
  return classifyContentTypes(photosWithPeople).map((contentType, index) => ({
    ...photosWithPeople[index],
    contentType,
  }));
}

function judgeShot(shot: Shot, set: Shot[], emphasis: Emphasis) {
  const findings = CHECKS.flatMap((check) => check(shot, set));
  const scores = scorePhoto(findings, shot.contentType, emphasis);
  const unmetRequirement = findUnmetRequirement(shot, set, emphasis);
  return {
    ...scores,
    shot,
    score: scores.score * (unmetRequirement ? UNMET_REQUIREMENT_FACTOR : 1),
    flaws: FLAW_CODES.filter((flaw) => scores.findings.some(({ cause }) => CAUSES[cause].flaw === flaw)),
    unmetRequirement,
  };
}

/** Judges `photos` as a set and returns them in rank order. `hints[i]` belongs to `photos[i]`. */
export function judgeSet(photos: Measurements[], hints: PhotoHint[], purpose: Purpose): Judgement[] {
  // Sorting by content hash makes the result independent of upload order.
  const uploadIndexes = [...photos.keys()].sort((a, b) => photos[a].hash.localeCompare(photos[b].hash, 'en'));
  const set = buildShots(
    uploadIndexes.map((index) => ({ ...photos[index], hint: hints[index] ?? { faceCount: null } })),
  );
  const unranked = set.map((shot, setIndex) => ({
    ...judgeShot(shot, set, EMPHASES[purpose]),
    index: uploadIndexes[setIndex],
  }));
  return rankPhotos(unranked, (a, b) => isNearDuplicate(a.shot, b.shot));
}
