import type { FlawCode } from '@winnow/contract';

import { TEETH_VISIBLE_GAP } from '../../../../server/judge/flaws/forcedSmile';
import { createFaceComposite, createMouthComposite, type FaceInPhoto } from '../../../../test/faceVariants';
import { blurred, darkened, tinted } from '../../../../test/photos';
import { createMotionBlurredCopy } from '../../../../test/sceneVariants';
import type { LabelledPhoto } from '../../data';
import { flawRows, type FlawCase } from '../../figures';
import { listFrontPortraits } from '../../selection';
import type { Context, Row, Suite } from '../../suite';
import { judgeEachPhoto, resizePhoto } from './judgedPhotos';

interface Edit {
  flaw?: FlawCode;
  apply(photo: FaceInPhoto): Promise<Buffer>;
}

const EDITS: Edit[] = [
  { apply: async ({ jpeg }) => Buffer.from(jpeg) },
  { flaw: 'face_blur', apply: ({ jpeg, face }) => blurred(jpeg, 1 + face.box.width / 150) },
  {
    flaw: 'face_blur',
    apply: ({ jpeg, face }) => createMotionBlurredCopy(jpeg, 5 + 2 * Math.round(face.box.width / 60)),
  },
  {
    flaw: 'face_blur',
    apply: async ({ jpeg, face }) =>
      createFaceComposite(jpeg, await blurred(jpeg, 1 + face.box.width / 100), face),
  },
  { flaw: 'face_dark', apply: ({ jpeg }) => darkened(jpeg, 0.35) },
  {
    flaw: 'face_dark',
    apply: async ({ jpeg, face }) => createFaceComposite(jpeg, await darkened(jpeg, 0.4), face),
  },
  { flaw: 'skin_tone', apply: ({ jpeg }) => tinted(jpeg, [1.3, 0.95, 0.55]) },
  { flaw: 'skin_tone', apply: ({ jpeg }) => tinted(jpeg, [0.75, 1, 1.3]) },
  { flaw: 'skin_tone', apply: ({ jpeg }) => tinted(jpeg, [0.85, 1.15, 0.85]) },
  { flaw: 'skin_tone', apply: ({ jpeg }) => tinted(jpeg, [1.15, 0.88, 1.2]) },
];
/** The face is about 280, 120 and 55 px wide. The count shares no factor with that of `EDITS`. */
const PHOTO_WIDTHS = [768, 330, 150];
const FLOORS = {
  face_blur: { precision: 0.93, recall: 0.88 },
  face_dark: { precision: 0.92, recall: 0.8 },
  skin_tone: { precision: 0.93, recall: 0.72 },
};

const attachFace = async ({ engine }: Context, { jpeg }: LabelledPhoto): Promise<FaceInPhoto> => ({
  jpeg,
  face: (await engine.measure(jpeg)).faces[0],
});

/** Each photo gets one edit at one size, and is a negative for the other two flaws. */
async function evaluateEdits(context: Context, photos: LabelledPhoto[]): Promise<Row[]> {
  const getEdit = (index: number) => EDITS[index % EDITS.length];
  const editedPhotos = await Promise.all(
    photos.map(async (photo, index) => {
      const resized = await resizePhoto(photo, PHOTO_WIDTHS[index % PHOTO_WIDTHS.length]);
      return { ...photo, jpeg: await getEdit(index).apply(await attachFace(context, resized)) };
    }),
  );
  const judgedPhotos = await judgeEachPhoto(context, editedPhotos);
  const rows: Row[] = [];
  for (const flaw of ['face_blur', 'face_dark', 'skin_tone'] as const) {
    const cases = judgedPhotos.map((photo, index) => ({ ...photo, hasFlaw: getEdit(index).flaw === flaw }));
    rows.push(
      ...(await flawRows(context, { flaw, source: 'edited London portraits', floors: FLOORS[flaw] }, cases)),
    );
  }
  return rows;
}

/** A person's smiling mouth on their neutral face is the positive, and is sent with the real smile. */
async function evaluateForcedSmiles(context: Context, photos: LabelledPhoto[]): Promise<Row[]> {
  const cases: FlawCase[] = [];
  for (const smiling of photos.filter(({ label }) => label.expression === 'smiling')) {
    const neutral = photos.find((photo) => photo !== smiling && photo.label.person === smiling.label.person);
    const source = await attachFace(context, smiling);
    if (!neutral || source.face.expression.mouthGap < TEETH_VISIBLE_GAP) continue;
    const composite = await createMouthComposite(await attachFace(context, neutral), source);
    const [compositeResult, smilingResult] = await context.engine.judge([composite, smiling.jpeg]);
    cases.push(
      { jpeg: composite, caption: neutral.name, result: compositeResult, hasFlaw: true },
      { jpeg: smiling.jpeg, caption: smiling.name, result: smilingResult, hasFlaw: false },
    );
  }
  return flawRows(
    context,
    { flaw: 'forced_smile', source: 'London mouth composites', floors: { precision: 0.85, recall: 0.6 } },
    cases,
  );
}

export const COMPOSITES_SUITE: Suite = {
  name: 'portrait-composites',
  async run(context) {
    const frontViews = listFrontPortraits(context.data);
    return [
      ...(await evaluateEdits(context, frontViews)),
      ...(await evaluateForcedSmiles(context, frontViews)),
    ];
  },
};
