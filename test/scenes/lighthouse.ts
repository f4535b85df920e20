import { band, birds, clouds, glow, gradient, relief, repeat, ridge, ripples, seeded, SIDE } from './drawing';

const HORIZON = 960;
const TOWER = 'M-62,0 L-40,-380 H40 L62,0Z';

const buildings = `
  <clipPath id="tower"><path d="${TOWER}"/></clipPath>
  ${gradient('round', ['#ffd9a040', '#ffffff00', '#1c2a5590'], true)}
  <path d="M50,0 V-84 H210 V0Z" fill="#f1dfd0"/><path d="M40,-82 L72,-134 H190 L222,-82Z" fill="#a8332f"/>
  ${repeat(3, (index) => `<rect x="${82 + index * 42}" y="-64" width="20" height="28" fill="#ffc860" stroke="#2c3350" stroke-width="3"/>`)}
  <g clip-path="url(#tower)">
    <path d="${TOWER}" fill="#fff6ea"/>
    ${repeat(3, (index) => `<path d="M-70,${-70 - index * 124} q70,14 140,0 v-62 q-70,14 -140,0Z" fill="#dd3f36"/>`)}
    <path d="${TOWER}" fill="url(#round)"/>
  </g>
  ${repeat(3, (index) => `<rect x="-14" y="${-50 - index * 124}" width="16" height="30" rx="7" fill="#2c3350"/>`)}
  <rect x="-28" y="-448" width="56" height="62" fill="#fff0b0"/>
  <path d="M-28,-448 v62 M-9,-448 v62 M9,-448 v62 M28,-448 v62 M-54,-410 H54 ${repeat(10, (index) => `M${-54 + index * 12},-410 v24`)}" stroke="#2c3350" stroke-width="3"/>
  <path d="M-58,-388 H58 L42,-372 H-42Z M-38,-446 Q-26,-482 -3,-486 L0,-512 L3,-486 Q26,-482 38,-446Z" fill="#2c3350"/>`;

/** A lighthouse on a headland, in low sun. */
export function lighthouse(): string {
  const random = seeded(5);
  const headland = ridge(
    random,
    [1600, 1600, 1560, 1440, 1330, 1180, 985, 925, 920, 915, 930, 890],
    30,
    SIDE,
  );
  return `
    ${gradient('sky', ['#1d5a9c', '#3f86bd', '#86b9d2', '#f3d9b4', '#ffb877'])}
    ${gradient('sea', ['#5d9fb0', '#17708f', '#0b4a6b', '#08324f'])}
    ${gradient('cliff', ['#7f9b45', '#b08a58', '#96684c', '#654a48', '#3b3446', '#252739'])}
    ${relief('stone', '.012 .007', '#ffe6c4', 200)}
    ${band(0, HORIZON, 'url(#sky)')}
    ${clouds(100, 860, '#fff0dc', 21)}
    ${glow(470, 860, 520, '#ffe7ad')}
    <circle cx="470" cy="860" r="44" fill="#fffdf0"/>
    <path d="${ridge(random, [900, 925, 965, 990, 990, 990, 990], 16, HORIZON)}" fill="#a793a0"/>
    ${band(HORIZON, SIDE, 'url(#sea)')}
    <g opacity=".5">${ripples(random, HORIZON, 500, 1300, '#bfe8ea')}${ripples(random, HORIZON, 500, 1300, '#07395a')}</g>
    ${ripples(random, HORIZON, 470, 110, '#ffe6b0')}
    ${glow(1040, 525, 170, '#fff3c0')}
    <g transform="translate(1040 945)">${buildings}</g>
    <path d="${headland}" fill="url(#cliff)" filter="url(#stone)"/>
    <path d="${ridge(random, [1560, 1420, 1500, 1370, 1440, 1350, 1270, 1300, 1190], 44, SIDE)}" fill="#35334a" filter="url(#stone)"/>
    ${birds(random, 700, 560, '#27395a')}`;
}
