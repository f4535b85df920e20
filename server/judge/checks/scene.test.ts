import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import {
  createDetailEnergy,
  createDetection,
  createFocus,
  createPeople,
  createShot,
} from '../../../test/sceneFixtures.mjs';
import { sum } from '../../numbers';
import { ORIENTATION_BINS } from '../../vision/scene/orientation';
import { SCENE_CHECKS } from './scene';

function getPoints(causes, shot, ...otherShots) {
  const findings = SCENE_CHECKS.flatMap((check) => check(shot, [shot, ...otherShots]));
  return sum(findings.filter(({ cause }) => causes.includes(cause)).map(({ points }) => points));
}

const createPetShot = (options, box = [0.25, 0.25, 0.5, 0.5]) =>
  createShot({ contentType: 'pet', objects: [createDetection('dog', box)], ...options });

const isOnPet = (column, row) => Math.min(column, row) >= 3 && Math.max(column, row) < 9;
const SOFT_BACKGROUND = createFocus((column, row) => (isOnPet(column, row) ? -0.6 : 1.2));
const SOFT_PET = createFocus((column, row) => (isOnPet(column, row) ? 1.2 : -0.6));

describe('sharpness', () => {
  test('a soft background costs nothing, even beside a frame that is sharp throughout', () => {
    assert.equal(
      getPoints(['blurred', 'soft'], createPetShot({ focus: SOFT_BACKGROUND }), createPetShot()),
      0,
    );
  });

  test('a blurred pet on a sharp background is blurred', () => {
    assert.ok(getPoints(['blurred'], createPetShot({ focus: SOFT_PET })) > 60);
  });

  test('a photo without contrast is not blurred', () => {
    assert.equal(getPoints(['blurred', 'soft'], createShot({ focus: createFocus(() => 1.2, 0) })), 0);
  });

  test('an acceptable frame is soft beside a sharper frame of its scene', () => {
    assert.ok(getPoints(['soft'], createShot({ focus: createFocus(() => -0.4) }), createShot()) > 5);
  });

  test('a sharper photo of another scene is no reference', () => {
    const unrelated = createShot({ view: { seed: 1 } });
    assert.equal(getPoints(['soft'], createShot({ focus: createFocus(() => -0.4) }), unrelated), 0);
  });
});

describe('exposure', () => {
  const DARK_PERCENTILES = { 1: 1, 10: 3, 50: 12, 90: 35, 99: 55 };

  test('a dark photo without highlights is underexposed', () => {
    const exposure = { lumaPercentiles: DARK_PERCENTILES, whiteLevel: 60, peakLevel: 65 };
    assert.ok(getPoints(['underexposed'], createShot({ exposure })) > 50);
  });

  test('a night scene with lights is not underexposed', () => {
    const exposure = { lumaPercentiles: DARK_PERCENTILES, whiteLevel: 60, peakLevel: 255 };
    assert.equal(getPoints(['underexposed'], createShot({ exposure })), 0);
  });

  test('a portrait that is mostly dark but has highlights is not underexposed', () => {
    const exposure = {
      lumaPercentiles: { 1: 4, 10: 12, 50: 40, 90: 95, 99: 190 },
      whiteLevel: 205,
      shadowDepth: 0.6,
    };
    assert.equal(
      getPoints(['underexposed'], createShot({ contentType: 'single', people: createPeople([1]), exposure })),
      0,
    );
  });

  test('a frame with more dark content in the same light is not underexposed', () => {
    assert.equal(
      getPoints(['underexposed'], createShot({ exposure: { shadowDepth: 0.5 } }), createShot()),
      0,
    );
  });

  test('a darker frame of the same scene is underexposed', () => {
    const darker = createShot({ view: { gain: 0.5 }, exposure: { shadowDepth: 0.5 } });
    assert.ok(getPoints(['underexposed'], darker, createShot()) > 30);
  });

  test('a slightly darker frame of a sunset is not underexposed', () => {
    const darker = createShot({ view: { gain: 0.72 }, exposure: { shadowDepth: 0.55 } });
    assert.equal(getPoints(['underexposed'], darker, createShot({ exposure: { shadowDepth: 0.4 } })), 0);
  });

  test('a brighter frame with washed-out midtones is overexposed even without clipping', () => {
    const exposure = { lumaPercentiles: { 1: 60, 10: 150, 50: 225, 90: 240, 99: 245 } };
    assert.ok(getPoints(['overexposed'], createShot({ view: { gain: 1.6 }, exposure }), createShot()) > 15);
  });

  test('a frame with a bright backdrop is not overexposed beside one with deeper shadows', () => {
    const exposure = { lumaPercentiles: { 1: 30, 10: 110, 50: 225, 90: 235, 99: 245 }, shadowDepth: 0.04 };
    const darker = createShot({ view: { gain: 0.7 }, exposure: { shadowDepth: 0.16 } });
    assert.equal(getPoints(['overexposed'], createShot({ exposure }), darker), 0);
  });

  test('a frame with less green at the same luma is not underexposed', () => {
    const magenta = createShot({ exposure: { shadowDepth: 0.4 } });
    magenta.scene.colourGrids = [1.3, 0.83, 1.3].map((gain, channel) =>
      magenta.scene.colourGrids[channel].map((level) => gain * level),
    );
    assert.equal(getPoints(['underexposed'], magenta, createShot()), 0);
  });

  test('a brighter frame that clips is overexposed', () => {
    const exposure = { shadowDepth: 0.1, clippedFraction: 0.3, channelClippedFraction: 0.4 };
    assert.ok(getPoints(['overexposed'], createShot({ view: { gain: 1.6 }, exposure }), createShot()) > 30);
  });
});

describe('noise and opinion score', () => {
  const createNoisyShot = () =>
    createShot({ detailEnergy: createDetailEnergy(900), focus: createFocus(() => -0.85) });

  test('a noisy frame is rough', () => {
    assert.ok(getPoints(['rough'], createNoisyShot(), createShot()) > 40);
  });

  test('noise on a scene with almost no texture is rough', () => {
    const [noisy, clean] = [1200, 0].map((noiseEnergy) => ({
      smooth: { fine: 40 + noiseEnergy, coarse: 120 + noiseEnergy },
      textured: { fine: 60 + noiseEnergy, coarse: 500 + noiseEnergy },
    }));
    assert.ok(
      getPoints(['rough'], createShot({ detailEnergy: noisy }), createShot({ detailEnergy: clean })) > 40,
    );
  });

  test('a noisy frame does not make a clean one soft', () => {
    assert.equal(getPoints(['soft', 'blurred'], createShot(), createNoisyShot()), 0);
  });

  test('frames of one scene share their opinion points', () => {
    const [first, second] = [60, 68].map((opinionScore) => createShot({ opinionScore }));
    assert.equal(getPoints(['rough'], first, second), getPoints(['rough'], second, first));
  });

  test('a lower opinion score costs more', () => {
    assert.ok(
      getPoints(['rough'], createShot({ opinionScore: 40 })) > getPoints(['rough'], createShot()) + 20,
    );
  });
});

describe('colour', () => {
  const STRONG_CAST = { variety: 0.4, cast: 1.2 };

  test('a strong cast on a pet costs points', () => {
    assert.ok(getPoints(['colour_cast'], createPetShot({ colour: STRONG_CAST })) > 10);
  });

  test('the light of a sunset is not a cast', () => {
    assert.equal(getPoints(['colour_cast'], createShot({ colour: STRONG_CAST })), 0);
  });
});

describe('tilt', () => {
  const createHistogram = (peakDegrees) =>
    Float32Array.from(ORIENTATION_BINS, (angle) => 15 * Math.exp(-((angle - peakDegrees) ** 2)));

  test('a landscape whose lines lean by 6° is tilted', () => {
    assert.ok(getPoints(['tilted'], createShot({ orientationHistogram: createHistogram(6) })) > 20);
  });

  test('a lean of 1° costs nothing', () => {
    assert.equal(getPoints(['tilted'], createShot({ orientationHistogram: createHistogram(1) })), 0);
  });

  test('a rotated frame without lines is not tilted', () => {
    assert.equal(getPoints(['tilted'], createShot({ view: { angle: 0.1 } }), createShot()), 0);
  });
});

describe('framing and background', () => {
  const FAULTY_BOXES = {
    off_balance: [0.05, 0.3, 0.2, 0.4],
    subject_small: [0.42, 0.42, 0.16, 0.16],
    subject_cut: [0.25, 0, 0.5, 0.7],
  };

  test('a large, centred pet loses no framing points', () => {
    assert.equal(getPoints(Object.keys(FAULTY_BOXES), createPetShot()), 0);
  });

  for (const [cause, box] of Object.entries(FAULTY_BOXES)) {
    test(`a pet at [${box}] is ${cause}`, () => {
      assert.ok(getPoints([cause], createPetShot({}, box)) > 10);
    });
  }

  test('sharp detail around a pet is a busy background', () => {
    assert.ok(getPoints(['busy_background'], createPetShot()) > 20);
  });

  test('a soft background around a pet is not busy', () => {
    assert.equal(getPoints(['busy_background'], createPetShot({ focus: SOFT_BACKGROUND })), 0);
  });

  test('traffic in a landscape is a busy background', () => {
    const objects = [createDetection('car', [0.1, 0.7, 0.3, 0.2])];
    assert.ok(getPoints(['busy_background'], createShot({ objects })) > 5);
  });
});
