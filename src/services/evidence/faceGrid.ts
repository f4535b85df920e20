import type { FlawCode } from '@winnow/contract';

import type { ComparedPhoto } from '@/types';

import { findSubject } from './regions';

/** In descending order of severity. */
export const FACE_BADGES = ['blink', 'away', 'blur', 'unknown', 'absent'] as const;
export type FaceBadge = (typeof FACE_BADGES)[number];

function hasFlaw(photo: ComparedPhoto, person: number, flaw: FlawCode): boolean {
  if (photo.subjects?.length === 1) return photo.flaws.includes(flaw);
  return (photo.flawPlaces ?? []).some((location) => location.flaw === flaw && location.person === person);
}

export function getBadges(photo: ComparedPhoto, person: number): FaceBadge[] {
  const subject = findSubject(photo, person);
  if (!subject) return ['absent'];

  const isBlinking = subject.eyes === 'closed' || hasFlaw(photo, person, 'eyes_closed');
  const badges: FaceBadge[] = [];
  if (isBlinking) badges.push('blink');
  if (hasFlaw(photo, person, 'looking_away')) badges.push('away');
  if (hasFlaw(photo, person, 'face_blur')) badges.push('blur');
  if (subject.eyes === 'unknown' && !isBlinking) badges.push('unknown');
  return badges;
}

/**
 * The person numbers in row order, empty for a reply without subjects. People who blink come first, so that
 * they are visible without scrolling, then those seen in the most photos.
 */
export function listPeople(photos: ComparedPhoto[]): number[] {
  const people = new Set(photos.flatMap(({ subjects = [] }) => subjects.map(({ person }) => person)));
  return [...people]
    .map((person) => ({
      person,
      blinkCount: photos.filter((photo) => getBadges(photo, person).includes('blink')).length,
      photoCount: photos.filter((photo) => findSubject(photo, person)).length,
    }))
    .sort((a, b) => b.blinkCount - a.blinkCount || b.photoCount - a.photoCount || a.person - b.person)
    .map(({ person }) => person);
}
