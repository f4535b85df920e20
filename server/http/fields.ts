import {
  MAX_PHOTOS,
  MIN_PHOTOS,
  nearestLanguage,
  photoHintSchema,
  PURPOSES,
  type PhotoHint,
  type Purpose,
} from '@winnow/contract';
import { z } from 'zod';

import { KB, MAX_TEXT_BYTES } from './limits';
import { checkPhotos } from './photos';
import { Refusal } from './refusal';
import type { Form } from './upload';

/** Empty where the field is missing. */
function textOf(form: Form, field: string): string {
  const [value = '', ...others] = form.get(field) ?? [];
  if (others.length > 0) throw new Refusal('repeated_field', `The field "${field}" was sent more than once.`);
  if (value.length > MAX_TEXT_BYTES) {
    throw new Refusal('field_too_large', `The field "${field}" is larger than ${MAX_TEXT_BYTES / KB} KB.`);
  }
  return value.toString().trim();
}

function parsePurpose(text: string): Purpose {
  const purpose = PURPOSES.find((known) => known === text.toLowerCase());
  if (!purpose) throw new Refusal('unknown_purpose', `The purpose must be one of: ${PURPOSES.join(', ')}.`);
  return purpose;
}

function parseHints(text: string, photoCount: number): PhotoHint[] | undefined {
  if (text === '') return undefined;
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    throw new Refusal('invalid_hints', 'The hints are not valid JSON.');
  }
  if (!Array.isArray(json) || json.length !== photoCount) {
    throw new Refusal('invalid_hints', `The hints must be an array of ${photoCount} objects, one a photo.`);
  }
  return json.map((hint: unknown, index) => {
    const result = photoHintSchema.safeParse(hint);
    if (result.success) return result.data;
    const [{ path, message }] = result.error.issues;
    throw new Refusal('invalid_hints', `${z.core.toDotPath(['hints', index, ...path])}: ${message}.`);
  });
}

export async function compareFields(form: Form) {
  const photos = form.get('photos') ?? [];
  if (photos.length < MIN_PHOTOS || photos.length > MAX_PHOTOS) {
    throw new Refusal(
      'wrong_photo_count',
      `Send ${MIN_PHOTOS} to ${MAX_PHOTOS} files in the field "photos", not ${photos.length}.`,
    );
  }
  const purpose = parsePurpose(textOf(form, 'purpose'));
  const language = nearestLanguage(textOf(form, 'language'));
  const hints = parseHints(textOf(form, 'hints'), photos.length);
  await checkPhotos(photos);
  return { photos, purpose, language, hints };
}

export async function enhanceFields(form: Form) {
  const photos = form.get('photo') ?? [];
  if (photos.length !== 1) {
    throw new Refusal('wrong_photo_count', `Send one file in the field "photo", not ${photos.length}.`);
  }
  await checkPhotos(photos);
  return { photo: photos[0] };
}
