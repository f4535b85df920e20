import type { FlawCode, Subject } from '@winnow/contract';

import type { ComparedPhoto } from '@/types';

import { subjectOf } from './places';

/** Gravest first. */
export const FACE_BADGES = ['blink', 'away', 'blur', 'unknown', 'absent'] as const;
export type FaceBadge = (typeof FACE_BADGES)[number];

/** The numbers of everyone who is a subject in any photo. Empty for a reply that names no subjects. */
export function peopleIn(photos: ComparedPhoto[]): number[] {
  const people = photos.flatMap(({ subjects = [] }) => subjects.map(({ person }) => person));
  return [...new Set(people)].sort((a, b) => a - b);
}

export function badgesOf(photo: ComparedPhoto, person: number): FaceBadge[] {
  const subject = subjectOf(photo, person);
  if (!subject) return ['absent'];

  const isAlone = photo.subjects?.length === 1;
  const has = (flaw: FlawCode) =>
    isAlone
      ? photo.flaws.includes(flaw)
      : photo.flawPlaces?.some((place) => place.flaw === flaw && place.person === person);
  const isBlinking = subject.eyes === 'closed' || has('eyes_closed');
  const applies = {
    blink: isBlinking,
    away: has('looking_away'),
    blur: has('face_blur'),
    unknown: subject.eyes === 'unknown' && !isBlinking,
    absent: false,
  };
  return FACE_BADGES.filter((badge) => applies[badge]);
}

/** The best photos, each with only as many of its subjects as it takes to show `count` faces in all. */
export function firstFaces(
  ranked: ComparedPhoto[],
  count: number,
): (ComparedPhoto & { subjects: Subject[] })[] {
  let wanted = count;
  return ranked.flatMap((photo) => {
    const subjects = photo.subjects?.slice(0, wanted) ?? [];
    wanted -= subjects.length;
    return subjects.length > 0 ? { ...photo, subjects } : [];
  });
}
