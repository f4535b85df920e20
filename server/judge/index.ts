import { FLAW_CODES, type FlawCode, type PhotoHint, type Purpose } from '@winnow/contract';

import type { Measurements } from '../vision/measure';
import { CAUSES } from './causes';
import { BODY_CHECKS } from './checks/bodies';
import { FACE_CHECKS } from './checks/faces';
import { PORTRAIT_CHECKS } from './checks/portrait';
import { SCENE_CHECKS } from './checks/scene';
import { contentTypes } from './contentType';
import { areNearDuplicates } from './flaws/nearDuplicate';
import { castSet } from './people';
import { EMPHASES, type Want } from './purposes';
import { rankPhotos, type Standing } from './rank';
import { scorePhoto, type Scores } from './score';
import type { Shot } from './shot';
import { unmetWantOf } from './wants';

export interface Judgement extends Scores, Standing {
  /** The photo's place in the upload, from 0. */
  index: number;
  shot: Shot;
  flaws: FlawCode[];
  unmetWant?: Want;
}

const CHECKS = [...FACE_CHECKS, ...PORTRAIT_CHECKS, ...BODY_CHECKS, ...SCENE_CHECKS];

/** The share of its score that a photo keeps when it shows the wrong thing: a Great one falls to Shareable. */
const UNMET_WANT_FACTOR = 0.8;

/** Judges the photos as a set, best first. */
export function judgeSet(photos: Measurements[], hints: PhotoHint[], purpose: Purpose): Judgement[] {
  // Everything below sees the photos in the order of their hashes, so upload order can change nothing.
  const order = [...photos.keys()].sort((a, b) => photos[a].hash.localeCompare(photos[b].hash, 'en'));
  const measured = order.map((index) => ({ ...photos[index], hint: hints[index] ?? { faceCount: null } }));
  const casts = castSet(
    measured,
    measured.map(({ hint }) => hint),
  );
  const peopled = measured.map((photo, i) => ({ ...photo, cast: casts[i] }));
  const set = contentTypes(peopled).map((contentType, i): Shot => ({ ...peopled[i], contentType }));

  const emphasis = EMPHASES[purpose];
  const unranked = set.map((shot, i) => {
    const scores = scorePhoto(
      CHECKS.flatMap((check) => check(shot, set)),
      shot.contentType,
      emphasis,
    );
    const unmetWant = unmetWantOf(shot, set, emphasis);
    return {
      ...scores,
      index: order[i],
      shot,
      score: scores.score * (unmetWant ? UNMET_WANT_FACTOR : 1),
      flaws: FLAW_CODES.filter((flaw) => scores.findings.some(({ cause }) => CAUSES[cause].flaw === flaw)),
      unmetWant,
    };
  });
  return rankPhotos(unranked, (a, b) => areNearDuplicates(a.shot, b.shot));
}
