import { band, clouds, glow, gradient, pine, repeat, ridge, seeded, SIDE } from './drawing';

const GORES = 10;

/** The envelope's edge from crown to mouth, at a share (−1 to 1) of its half width. */
const seam = (share: number) =>
  `M0,-110 C${60 * share},-110 ${100 * share},-68 ${100 * share},-14 C${100 * share},42 ${48 * share},84 ${20 * share},124`;

function balloon(x: number, y: number, scale: number, colors: string[]): string {
  const outline = `${seam(-1)} H0Z ${seam(1)} H0Z`;
  const half = (side: number) =>
    repeat(GORES / 2, (gore) => {
      const color = colors[(side < 0 ? gore : GORES - 1 - gore) % colors.length];
      return `<path d="${seam(side * Math.cos((gore * Math.PI) / GORES))} H0Z" fill="${color}" stroke="#40203040" stroke-width=".5"/>`;
    });
  return `<g transform="translate(${x} ${y}) scale(${scale})">
    ${half(-1)}${half(1)}<path d="${outline}" fill="url(#roundness)"/>
    <path d="M-19,124 L-10,152 M19,124 L10,152 M-7,124 L-4,152 M7,124 L4,152" stroke="#3d2a2a"/>
    <path d="M0,124 q7,14 0,20 q-7,-6 0,-20" fill="#ffd45e"/>
    <path d="M-12,152 h24 l-2,18 h-20Z" fill="#7a4a2c"/><path d="M-13,152 h26" stroke="#3d2a2a" stroke-width="3"/></g>`;
}

const HILLS = [
  ['#d9a6a6', '#fbd3b0'],
  ['#ab8fa8', '#f0bfaa'],
  ['#74799c', '#d2aaa8'],
  ['#43617f', '#94909f'],
  ['#22465a', '#3f6272'],
];

/** Hot-air balloons over misty hills at dawn. */
export function balloons(): string {
  const random = seeded(23);
  return `
    ${gradient('sky', ['#2f7fb5', '#62abce', '#b4d6d8', '#ffdfb4', '#ffb98a'])}
    <radialGradient id="roundness" cx=".72" cy=".34" r=".8"><stop stop-color="#fff6d860"/><stop offset=".45" stop-color="#fff6d800"/><stop offset="1" stop-color="#2a1848a0"/></radialGradient>
    ${band(0, 1100, 'url(#sky)')}
    ${clouds(140, 900, '#fff3e4', 3)}
    ${glow(1130, 920, 560, '#fff0be')}
    <circle cx="1130" cy="920" r="48" fill="#fffdf2"/>
    ${repeat(HILLS.length, (layer) => {
      const heights = Array.from({ length: 7 }, () => 990 + layer * 80 + random(-50, 50));
      return `${gradient(`hill${layer}`, HILLS[layer])}<path d="${ridge(random, heights, 30, 1200 + layer * 100)}" fill="url(#hill${layer})"/>`;
    })}
    ${repeat(240, (tree) => pine(random, random(0, SIDE), 1390 + tree, random(70, 130) + tree / 3, tree < 110 ? '#183a48' : '#0d2530'))}
    ${balloon(1330, 760, 0.34, ['#7a5bb5', '#fff1dc'])}
    ${balloon(290, 850, 0.28, ['#e8483c', '#ffc23d'])}
    ${balloon(1060, 560, 0.72, ['#12909a', '#fff1dc'])}
    ${balloon(620, 620, 2.05, ['#ee4a3e', '#ff9a3c', '#ffd45e', '#fff1dc', '#ff9a3c'])}`;
}
