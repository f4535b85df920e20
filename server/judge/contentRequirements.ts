import type { ContentRequirement, Emphasis } from './purposes';
import { showsPeople, type Shot } from './shot';

const REQUIREMENT_PREDICATES: Record<ContentRequirement, (shot: Shot) => boolean> = {
  one_face: ({ contentType }) => contentType === 'single',
  // Missing subjects count, so that three people with one face occluded do not pass as two.
  two_people: ({ contentType, people }) =>
    contentType === 'group' && people.subjects.length + people.missing.length <= 2,
  group: ({ contentType }) => contentType === 'group',
  person: showsPeople,
  scenery: ({ contentType }) => contentType === 'landscape',
  pet: ({ contentType }) => contentType === 'pet',
};

/** Returns `requiredContent` if `shot` fails it and at least one photo in `set` meets it. */
export function findUnmetRequirement(
  shot: Shot,
  set: Shot[],
  { requiredContent }: Emphasis,
): ContentRequirement | undefined {
  if (!requiredContent) return undefined;
  const meetsRequirement = REQUIREMENT_PREDICATES[requiredContent];
  return !meetsRequirement(shot) && set.some(meetsRequirement) ? requiredContent : undefined;
}
