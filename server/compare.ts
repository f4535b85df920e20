import {
  clampScore,
  verdictFor,
  type CompareReply,
  type JudgedPhoto,
  type Language,
  type PhotoHint,
  type Purpose,
} from '@winnow/contract';

import { explainPhoto } from './explain';
import { judgeSet, type Judgement } from './judge';
import { showsPeople } from './judge/shot';
import type { Measurements } from './vision/measure';

/** Changes when the same photos would be judged differently. */
const MODEL_VERSION = 'winnow-1';

export interface CompareRequest {
  photos: Uint8Array[];
  purpose: Purpose;
  language: Language;
  hints?: PhotoHint[];
}

/** Vision, judge, explain. The caller says where `measure` runs, since it blocks its process. */
export async function compare(
  { photos, purpose, language, hints = [] }: CompareRequest,
  measure: (jpeg: Uint8Array, index: number) => Promise<Measurements>,
): Promise<CompareReply> {
  const measurements = await Promise.all(photos.map((jpeg, index) => measure(jpeg, index)));
  const ranking = judgeSet(measurements, hints, purpose);
  const inUploadOrder = ranking.toSorted((a, b) => a.index - b.index);
  return {
    modelVersion: MODEL_VERSION,
    photos: inUploadOrder.map((photo): JudgedPhoto => ({
      ...figuresOf(photo),
      ...explainPhoto(photo, ranking, language),
    })),
  };
}

function figuresOf({ rank, score, shot, subScores, duplicateOfRank }: Judgement) {
  return {
    rank,
    score,
    verdict: verdictFor(score),
    contentType: shot.contentType,
    face: showsPeople(shot) ? clampScore(subScores.face) : null,
    pose: showsPeople(shot) ? clampScore(subScores.pose) : null,
    background: clampScore(subScores.background),
    technical: clampScore(subScores.technical),
    impact: clampScore(subScores.impact),
    duplicateOfRank,
  };
}
