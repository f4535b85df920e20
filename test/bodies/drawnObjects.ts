/** SVG shapes in face widths. The origin is the top of the head, and each object rises from just behind it. */
const SHAPES = {
  'dark pole': '<rect x="-.09" y="-9" width=".18" height="9" fill="#3a3a3e"/>',
  'thin pole': '<rect x="-.04" y="-9" width=".08" height="9" fill="#202020"/>',
  'metal pole':
    '<rect x="-.12" y="-9" width=".24" height="9" fill="#6d7278"/><rect x="-.06" y="-9" width=".07" height="9" fill="#c4c8cc"/>',
  'tree trunk':
    '<path d="M-.25 0L-.05 -2.2H.35L.25 0Z" fill="#5b4027"/><circle cx=".15" cy="-2.9" r="1.1" fill="#2f5d2a"/>',
  'lamp post':
    '<rect x="-.07" y="-.9" width=".14" height=".9" fill="#1d2a24"/><path d="M-.15 -.9L-.28 -1.4H.28L.15 -.9Z" fill="#f4e6a6" stroke="#1d2a24" stroke-width=".05"/>',
  plant: [-44, -22, 0, 20, 42]
    .map((angle) => `<ellipse cy="-.5" rx=".09" ry=".55" fill="#2e7d32" transform="rotate(${angle})"/>`)
    .join(''),
};

type DrawnObject = keyof typeof SHAPES;
export const DRAWN_OBJECTS = Object.keys(SHAPES) as DrawnObject[];

/** SVG of `object` rising from the point `x`, `y`, scaled to a face of `faceWidth` pixels. */
export const drawObject = (
  object: DrawnObject,
  { x, y }: { x: number; y: number },
  faceWidth: number,
): string => `<g transform="translate(${x} ${y}) scale(${faceWidth})">${SHAPES[object]}</g>`;
