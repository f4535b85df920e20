import type { UnitBox } from '@winnow/contract';

import type { Size } from '@/types';

import { centreOf, clamp } from './boxes';

export interface Point {
  x: number;
  y: number;
}

/**
 * How far a photo is enlarged, and which point of it, in fractions, is at the middle of the stage.
 * It names no pixels, so it shows the same part of any photo on a stage of any size.
 */
export interface Zoom extends Point {
  scale: number;
}

/** A photo and the stage that it is fitted into. */
export interface Frame {
  photo: Size;
  stage: Size;
}

export const WHOLE_PHOTO: Zoom = { scale: 1, x: 0.5, y: 0.5 };

/** One face in a row of twelve then fills half of the stage. */
export const MAX_SCALE = 8;

/** What a double tap or the zoom button gives, much as in the systems' own galleries. */
export const STEP_SCALE = 2.5;

/** The share of the stage that a place takes when zoomed to, leaving enough around it to see where it is. */
const FOCUS_SHARE = 0.45;

export function fittedSize({ photo, stage }: Frame): Size {
  'worklet';
  const ratio = Math.min(stage.width / photo.width, stage.height / photo.height);
  return { width: photo.width * ratio, height: photo.height * ratio };
}

/** The nearest zoom that leaves no gap between an edge of the stage and a photo that could cover it. */
export function confined(zoom: Zoom, frame: Frame): Zoom {
  'worklet';
  const scale = clamp(zoom.scale, 1, MAX_SCALE);
  const fitted = fittedSize(frame);
  const halfWidth = Math.min(0.5, frame.stage.width / (2 * fitted.width * scale));
  const halfHeight = Math.min(0.5, frame.stage.height / (2 * fitted.height * scale));
  return { scale, x: clamp(zoom.x, halfWidth, 1 - halfWidth), y: clamp(zoom.y, halfHeight, 1 - halfHeight) };
}

/** Where the whole photo lies, in points from the stage's top left corner. */
export function photoRect(zoom: Zoom, frame: Frame): Point & Size {
  'worklet';
  const { scale, x, y } = confined(zoom, frame);
  const fitted = fittedSize(frame);
  const width = fitted.width * scale;
  const height = fitted.height * scale;
  return { x: frame.stage.width / 2 - x * width, y: frame.stage.height / 2 - y * height, width, height };
}

/** The point of the photo, in fractions, under a point of the stage. */
export function photoPointAt(onStage: Point, zoom: Zoom, frame: Frame): Point {
  'worklet';
  const rect = photoRect(zoom, frame);
  return { x: (onStage.x - rect.x) / rect.width, y: (onStage.y - rect.y) / rect.height };
}

/** The zoom of this scale that keeps a point of the photo under a point of the stage, as under a finger. */
export function pinned(onPhoto: Point, onStage: Point, wantedScale: number, frame: Frame): Zoom {
  'worklet';
  const scale = clamp(wantedScale, 1, MAX_SCALE);
  const fitted = fittedSize(frame);
  const x = onPhoto.x + (frame.stage.width / 2 - onStage.x) / (fitted.width * scale);
  const y = onPhoto.y + (frame.stage.height / 2 - onStage.y) / (fitted.height * scale);
  return confined({ scale, x, y }, frame);
}

export function zoomedTo(box: UnitBox, frame: Frame): Zoom {
  const fitted = fittedSize(frame);
  const share = Math.max(
    (box.width * fitted.width) / frame.stage.width,
    (box.height * fitted.height) / frame.stage.height,
  );
  return confined({ scale: FOCUS_SHARE / share, ...centreOf(box) }, frame);
}

/** The stage coordinates of `box` grown by `padding` points, clipped to the photo. */
export function projectBox(box: UnitBox, padding: number, zoom: Zoom, frame: Frame): Point & Size {
  'worklet';
  const photo = photoRect(zoom, frame);
  const left = Math.max(0, box.x * photo.width - padding);
  const top = Math.max(0, box.y * photo.height - padding);
  const right = Math.min(photo.width, (box.x + box.width) * photo.width + padding);
  const bottom = Math.min(photo.height, (box.y + box.height) * photo.height + padding);
  return { x: photo.x + left, y: photo.y + top, width: right - left, height: bottom - top };
}
