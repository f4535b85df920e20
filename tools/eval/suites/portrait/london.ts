import type { FlawCode } from '@winnow/contract';

import { mean } from '../../../../server/numbers';
import { flawRows } from '../../figures';
import type { Row, Suite } from '../../suite';
import { computeFlagRate, hasAnyFlaw, judgeEachPhoto, resizePhoto, type JudgedTile } from './judgedPhotos';

const SKIN_FLAWS: FlawCode[] = ['face_dark', 'skin_tone'];
/** No front view has any of these. */
const ABSENT_FLAWS: FlawCode[] = [
  ...SKIN_FLAWS,
  'eyes_closed',
  'looking_away',
  'face_blur',
  'cluttered_bg',
  'object_from_head',
  'stranger',
  'cropped_limbs',
];
/** At this width the face is about 45 px wide, as in a group photo, and the sclera is not resolved. */
const SMALL_PHOTO_WIDTH = 128;

function createGroupRow(group: string, frontViews: JudgedTile[], smallViews: JudgedTile[]): Row {
  const isInGroup = ({ label }: JudgedTile) => label.ethnicity === group;
  const flagRate = computeFlagRate([...frontViews, ...smallViews].filter(isInGroup), SKIN_FLAWS);
  const neutralViews = frontViews.filter(isInGroup).filter(({ label }) => label.expression === 'neutral');
  const faceScore = mean(neutralViews.map(({ result }) => result.face ?? 0));
  return {
    measure: `London, false face_dark or skin_tone: ${group}`,
    ...flagRate,
    detail: `${flagRate.detail}; neutral face ${faceScore.toFixed(1)}`,
    target: 0,
    floor: 0,
  };
}

export const LONDON_SUITE: Suite = {
  name: 'portrait-london',
  async run(context) {
    const photos = await judgeEachPhoto(context, context.data.photos('portraits-london'));
    const frontViews = photos.filter(({ label }) => label.view === 'front');
    const neutralViews = frontViews.filter(({ label }) => label.expression === 'neutral');
    const smallCopies = await Promise.all(neutralViews.map((photo) => resizePhoto(photo, SMALL_PHOTO_WIDTH)));
    const smallViews = await judgeEachPhoto(context, smallCopies);
    await context.sheet('false flags', [
      ...frontViews.filter((photo) => hasAnyFlaw(photo, ABSENT_FLAWS)),
      ...smallViews.filter((photo) => hasAnyFlaw(photo, SKIN_FLAWS)),
    ]);

    const groups = [...new Set(frontViews.map(({ label }) => label.ethnicity))].sort();
    const gazeRows = await flawRows(
      context,
      { flaw: 'looking_away', source: 'London’s turned heads', floors: { precision: 0.96, recall: 0.94 } },
      photos.map((photo) => ({ ...photo, hasFlaw: photo.label.view !== 'front' })),
    );
    return [
      {
        measure: 'London front views with a false flag',
        ...computeFlagRate(frontViews, ABSENT_FLAWS),
        target: 0.03,
        floor: 0.03,
      },
      ...groups.map((group) => createGroupRow(group, frontViews, smallViews)),
      ...gazeRows,
    ];
  },
};
