import type { UnitBox } from '@winnow/contract';

import type { Size } from '@/types';

export const WHOLE_BOX: UnitBox = { x: 0, y: 0, width: 1, height: 1 };

export function clamp(value: number, least: number, most: number): number {
  'worklet';
  return Math.min(Math.max(value, least), most);
}

export const centreOf = ({ x, y, width, height }: UnitBox) => ({ x: x + width / 2, y: y + height / 2 });

/** The smallest box that holds all of these, of which there must be at least one. */
export function unionOf(boxes: UnitBox[]): UnitBox {
  const x = Math.min(...boxes.map((box) => box.x));
  const y = Math.min(...boxes.map((box) => box.y));
  return {
    x,
    y,
    width: Math.max(...boxes.map((box) => box.x + box.width)) - x,
    height: Math.max(...boxes.map((box) => box.y + box.height)) - y,
  };
}

/** A box of this size, as near to centred on `box` as the photo's edges allow. */
export function boxAround(box: UnitBox, { width, height }: Size): UnitBox {
  const { x, y } = centreOf(box);
  return { x: clamp(x - width / 2, 0, 1 - width), y: clamp(y - height / 2, 0, 1 - height), width, height };
}

/** A part of the photo that is square in pixels, with a side `growth` times the box's longer one. */
export function squareAround(box: UnitBox, photo: Size, growth: number): UnitBox {
  const longer = Math.max(box.width * photo.width, box.height * photo.height);
  const side = clamp(longer * growth, 1, Math.min(photo.width, photo.height));
  return boxAround(box, { width: side / photo.width, height: side / photo.height });
}
