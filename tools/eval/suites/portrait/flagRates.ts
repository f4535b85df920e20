import type { FlawCode } from '@winnow/contract';

import { listPeoplePhotos } from '../../selection';
import type { Context, Row, Suite } from '../../suite';
import { computeFlagRate, hasAnyFlaw, judgeEachPhoto } from './judgedPhotos';

/** Candid photos often do look away, so `looking_away` has no expected rate and is left out. */
const RARE_FLAWS: FlawCode[] = ['forced_smile', 'face_blur', 'face_dark', 'skin_tone'];
const FACES_PER_GROUP = 30;

async function evaluateOrdinaryPhotos(context: Context): Promise<Row[]> {
  const { data } = context;
  const peoplePhotos = listPeoplePhotos(data);
  const judgedPhotos = await judgeEachPhoto(context, [...peoplePhotos, ...data.photos('phone-series')]);
  const photos = judgedPhotos.filter(({ result }) => result.face !== null);
  await context.sheet(
    'ordinary photos',
    photos.filter((photo) => hasAnyFlaw(photo, RARE_FLAWS)),
  );
  return RARE_FLAWS.map((flaw) => ({
    measure: `Ordinary photos of people flagged ${flaw}`,
    ...computeFlagRate(photos, [flaw]),
    floor: 0.05,
  }));
}

async function evaluateFairFaceGroups(context: Context): Promise<Row[]> {
  const faces = context.data
    .photos('fairness-fairface')
    .filter(({ label }) => label.model_labelled_eyes === 'open');
  const flaws: FlawCode[] = ['face_dark', 'skin_tone', 'forced_smile'];
  const rows: Row[] = [];
  for (const group of [...new Set(faces.map(({ label }) => label.race))].sort()) {
    const sample = faces.filter(({ label }) => label.race === group).slice(0, FACES_PER_GROUP);
    const photos = await judgeEachPhoto(context, sample);
    await context.sheet(
      `FairFace ${group}`,
      photos.filter((photo) => hasAnyFlaw(photo, flaws)),
    );
    const counts = flaws.map((flaw) => photos.filter((photo) => hasAnyFlaw(photo, [flaw])).length);
    rows.push({
      measure: `FairFace flagged dark / tone / forced: ${group}`,
      ...computeFlagRate(photos, flaws),
      floor: 0.25,
      detail: `${counts.join(' / ')} of ${photos.length}`,
    });
  }
  return rows;
}

/** These sets have no labels for the flaws, and some photos do have them: each rate bounds the false flags. */
export const FLAG_RATES_SUITE: Suite = {
  name: 'portrait-flag-rates',
  run: async (context) => [
    ...(await evaluateOrdinaryPhotos(context)),
    ...(await evaluateFairFaceGroups(context)),
  ],
};
