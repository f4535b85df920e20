import type { EyeState } from '@winnow/contract';
import sharp from 'sharp';

import { asCopy } from '../../../../test/photos';
import type { LabelledPhoto } from '../../data';
import { shareOf } from '../../figures';
import type { Context, Row, Suite } from '../../suite';
import { computeFlagRate, hasAnyFlaw, judgeEachPhoto, type JudgedTile } from '../portrait/judgedPhotos';

/** In pixels: half the side of a FairFace crop. */
const PADDING = 112;
/** The baseline: the eye aspect ratio that best separates the Closed Eyes in the Wild set, applied to everyone. */
const BASELINE_OPENING = 0.18;

async function padPhoto(photo: LabelledPhoto): Promise<LabelledPhoto> {
  const border = { top: PADDING, bottom: PADDING, left: PADDING, right: PADDING, background: 'grey' };
  return { ...photo, jpeg: await asCopy(sharp(photo.jpeg).extend(border)) };
}

const hasEyeState = ({ result }: JudgedTile, state: EyeState) =>
  (result.subjects ?? []).some(({ eyes }) => eyes === state);

async function computeBaselineRate({ engine }: Context, photos: JudgedTile[]): Promise<string> {
  const measurements = await Promise.all(photos.map(({ jpeg }) => engine.measure(jpeg)));
  const { value } = shareOf(
    measurements.map(({ faces }) => faces.some(({ eyes }) => eyes.opening < BASELINE_OPENING)),
  );
  return `${(100 * value).toFixed(1)}% at a fixed lid ratio`;
}

const filterByEyeLabel = (photos: JudgedTile[], eyeLabel: string) =>
  photos.filter(({ label }) => label.model_labelled_eyes === eyeLabel);

/** The faces labelled `unsure` include closed eyes, so their count is a flag rate and not an error rate. */
async function measureFalseFlags(context: Context, photos: JudgedTile[]) {
  const openPhotos = filterByEyeLabel(photos, 'open');
  const rate = computeFlagRate(openPhotos, ['eyes_closed']);
  return {
    ...rate,
    detail: `${rate.detail}; all faces ${computeFlagRate(photos, ['eyes_closed']).detail}`,
    baseline: await computeBaselineRate(context, openPhotos),
  };
}

async function evaluateFairFace(context: Context): Promise<Row[]> {
  const paddedPhotos = await Promise.all(context.data.photos('fairness-fairface').map(padPhoto));
  const photos = await judgeEachPhoto(context, paddedPhotos);
  const openPhotos = filterByEyeLabel(photos, 'open');
  const sunglassesPhotos = filterByEyeLabel(photos, 'sunglasses');
  await context.sheet(
    'open eyes',
    openPhotos.filter((photo) => !hasEyeState(photo, 'open')),
  );
  await context.sheet(
    'sunglasses',
    sunglassesPhotos.filter((photo) => hasAnyFlaw(photo, ['eyes_closed']) || hasEyeState(photo, 'open')),
  );

  const rows: Row[] = [
    {
      measure: 'FairFace open eyes flagged eyes_closed',
      ...(await measureFalseFlags(context, photos)),
      target: 0.02,
      floor: 0.012,
    },
  ];
  for (const group of [...new Set(photos.map(({ label }) => label.race))].sort()) {
    const falseFlags = await measureFalseFlags(
      context,
      photos.filter(({ label }) => label.race === group),
    );
    rows.push({ measure: `FairFace open eyes flagged: ${group}`, ...falseFlags, target: 0.04, floor: 0.04 });
  }
  return [
    ...rows,
    {
      measure: 'FairFace open eyes reported as open',
      ...shareOf(openPhotos.map((photo) => hasEyeState(photo, 'open'))),
      floor: 0.9,
    },
    {
      measure: 'FairFace sunglasses reported as unknown',
      ...shareOf(sunglassesPhotos.map((photo) => hasEyeState(photo, 'unknown'))),
      floor: 0.5,
    },
    {
      measure: 'FairFace sunglasses flagged eyes_closed',
      ...computeFlagRate(sunglassesPhotos, ['eyes_closed']),
      floor: 0.03,
    },
  ];
}

export const FAIRFACE_SUITE: Suite = { name: 'fairface-eyes', run: evaluateFairFace };
