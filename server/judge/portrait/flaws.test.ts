import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import sharp from 'sharp';

import { createFaceComposite, createMouthComposite } from '../../../test/faceVariants';
import { asCopy, blurred, darkened, groupPhoto, tinted } from '../../../test/photos';
import { attachFace, judgePhoto, measureWithEdit, PORTRAITS } from '../../../test/portraits.mjs';
import { createMotionBlurredCopy } from '../../../test/sceneVariants';
import { boxAround, centre, contains } from '../../geometry';

const { smiling, broadSmile, neutralEyes, closedSmile, turnedWithEyeContact, lookingAway } = PORTRAITS;
const { face: smilingFace } = await attachFace(smiling);

const assertFlagged = ({ flaws }, flaw) => assert.ok(flaws.includes(flaw), `Expected ${flaw} in [${flaws}].`);
const assertNotFlagged = ({ flaws }, flaw) => assert.ok(!flaws.includes(flaw), `Unexpected ${flaw}.`);

describe('forced_smile', async () => {
  const composite = await createMouthComposite(await attachFace(neutralEyes), await attachFace(smiling));

  test('flags a smiling mouth under neutral eyes', async () => {
    assertFlagged(await judgePhoto(composite), 'forced_smile');
  });

  for (const [description, photo] of Object.entries({
    'a smile that reaches the eyes': broadSmile,
    'a slight, closed smile': closedSmile,
    'the same eyes without a smile': neutralEyes,
  })) {
    test(`does not flag ${description}`, async () => {
      assertNotFlagged(await judgePhoto(photo), 'forced_smile');
    });
  }

  test('does not flag a smile under sunglasses', async () => {
    const withSunglasses = await measureWithEdit(composite, (face) => (face.eyes.lensOpacity = 1));
    assertNotFlagged(await judgePhoto(withSunglasses), 'forced_smile');
  });
});

describe('looking_away', () => {
  const measureWithGaze = (yaw, uncertainty = 0) =>
    measureWithEdit(smiling, (face) => (face.gaze = { yaw, pitch: 0, uncertainty }));

  test('flags a head and eyes that point away', async () => {
    assertFlagged(await judgePhoto(lookingAway), 'looking_away');
  });

  test('does not flag a frontal face with eye contact', async () => {
    assertNotFlagged(await judgePhoto(broadSmile), 'looking_away');
  });

  test('does not flag a turned head with eye contact', async () => {
    assertNotFlagged(await judgePhoto(turnedWithEyeContact), 'looking_away');
  });

  test('flags a slight glance when another frame has eye contact', async () => {
    assertFlagged(await judgePhoto(await measureWithGaze(13), await measureWithGaze(0)), 'looking_away');
  });

  test('does not flag a slight offset that every frame of the person has', async () => {
    assertNotFlagged(await judgePhoto(await measureWithGaze(13), await measureWithGaze(12)), 'looking_away');
  });

  test('does not flag a slight offset that the whole group has', async () => {
    const measureGroup = async (yaw) =>
      measureWithEdit(await groupPhoto(3), (face) => (face.gaze = { yaw, pitch: 0, uncertainty: 0 }));
    assertNotFlagged(await judgePhoto(await measureGroup(13), await measureGroup(0)), 'looking_away');
  });

  test('does not flag a gaze that is within its uncertainty', async () => {
    assertNotFlagged(await judgePhoto(await measureWithGaze(25, 20)), 'looking_away');
  });

  test('ignores the irises behind sunglasses', async () => {
    const withSunglasses = await measureWithGaze(30);
    withSunglasses.faces[0].eyes.lensOpacity = 1;
    assertNotFlagged(await judgePhoto(withSunglasses), 'looking_away');
  });
});

describe('face_blur', async () => {
  const defocused = await blurred(smiling);
  const smallPhoto = await sharp(smiling).resize(100).jpeg({ quality: 70 }).toBuffer();

  for (const [description, photo] of Object.entries({
    'a defocused photo': defocused,
    'motion blur': await createMotionBlurredCopy(smiling),
    'a blurred face on a sharp background': await createFaceComposite(smiling, defocused, smilingFace),
    'a small blurred face': await blurred(smallPhoto, 1.5),
  })) {
    test(`flags ${description}`, async () => {
      assertFlagged(await judgePhoto(photo), 'face_blur');
    });
  }

  for (const [description, photo] of Object.entries({
    'a sharp photo': smiling,
    'a sharp face on a blurred background': await createFaceComposite(defocused, smiling, smilingFace),
    'a small sharp face': smallPhoto,
    'an underexposed sharp face': await darkened(smiling),
  })) {
    test(`does not flag ${description}`, async () => {
      assertNotFlagged(await judgePhoto(photo), 'face_blur');
    });
  }

  test('marks only the blurred face of a group', async () => {
    const { jpeg, face } = await attachFace(await groupPhoto(3));
    const { findings } = await judgePhoto(
      await createFaceComposite(jpeg, await blurred(jpeg, 2), face),
      jpeg,
    );
    const blurFindings = findings.filter(({ cause }) => cause === 'face_blur');
    assert.deepEqual(
      blurFindings.map(({ box }) => contains(box, centre(face.box))),
      [true],
    );
  });
});

describe('face_dark', async () => {
  const underexposed = await darkened(smiling);

  test('flags an underexposed photo', async () => {
    assertFlagged(await judgePhoto(underexposed), 'face_dark');
  });

  test('flags a backlit face', async () => {
    const brightBackground = await asCopy(sharp(smiling).linear(1.6, 40));
    assertFlagged(
      await judgePhoto(await createFaceComposite(brightBackground, underexposed, smilingFace)),
      'face_dark',
    );
  });

  test('does not flag a well-lit face', async () => {
    assertNotFlagged(await judgePhoto(smiling), 'face_dark');
  });

  test('does not flag a well-lit face on a dark background', async () => {
    assertNotFlagged(
      await judgePhoto(await createFaceComposite(underexposed, smiling, smilingFace)),
      'face_dark',
    );
  });

  test('does not flag dark skin when the sclera is bright', async () => {
    let darkSkin = underexposed;
    for (const eye of smilingFace.points.eyes) {
      const eyeBox = boxAround(eye, 0.15 * smilingFace.box.width, 0.05 * smilingFace.box.width);
      darkSkin = await createFaceComposite(darkSkin, smiling, { box: eyeBox });
    }
    assertNotFlagged(await judgePhoto(darkSkin), 'face_dark');
  });
});

describe('skin_tone', async () => {
  for (const [colour, gains] of Object.entries({
    orange: [1.3, 0.95, 0.4],
    blue: [0.7, 1, 1.5],
    green: [0.8, 1.2, 0.8],
    magenta: [1.2, 0.8, 1.4],
  })) {
    test(`flags ${colour} light`, async () => {
      assertFlagged(await judgePhoto(await tinted(closedSmile, gains)), 'skin_tone');
    });
  }

  for (const [description, photo] of Object.entries({
    'natural skin': smiling,
    'darker skin of the same hue': await darkened(smiling, 0.45),
    'a black-and-white photo': await asCopy(sharp(smiling).greyscale()),
    'natural skin on a coloured background': await createFaceComposite(
      await tinted(smiling, [0.4, 1, 1.6]),
      smiling,
      smilingFace,
    ),
  })) {
    test(`does not flag ${description}`, async () => {
      assertNotFlagged(await judgePhoto(photo), 'skin_tone');
    });
  }
});
