import {
  band,
  birds,
  clouds,
  glow,
  gradient,
  pine,
  relief,
  repeat,
  ridge,
  ripples,
  seeded,
  SIDE,
} from './drawing';

const SHORE = 930;

/** A mountain lake at dusk, with a red canoe. */
export function lake(): string {
  const random = seeded(11);
  const view = `
    ${band(0, SHORE, 'url(#sky)')}
    ${clouds(120, 640, '#ffb59a', 8)}
    ${glow(1010, 720, 560, '#ffe2a0')}
    <circle cx="1010" cy="722" r="46" fill="#fffbe6"/>
    <path d="${ridge(random, [720, 660, 740, 700, 760, 790, 720, 660, 700], 36, SHORE)}" fill="url(#far)"/>
    <path d="${ridge(random, [690, 560, 640, 410, 600, 760, 880, 820, 650, 540, 660], 52, SHORE)}" fill="url(#peaks)" filter="url(#stone)"/>
    ${band(740, SHORE, 'url(#mist)')}
    <path d="${ridge(random, [770, 830, 890, 925, 930, 880, 810], 20, SHORE)}" fill="#3a3563"/>
    ${repeat(260, () => {
      const x = random(0, SIDE);
      return pine(random, x, SHORE + 2, random(14, 34) + Math.abs(x - 1000) * random(0.03, 0.1), '#1d2244');
    })}`;

  return `
    ${gradient('sky', ['#1f2f6b', '#44509a', '#9a6cab', '#f58f84', '#ffc27d', '#ffe3a3'])}
    ${gradient('far', ['#b57aa0', '#f2a68f'])}
    ${gradient('peaks', ['#ffe4dc', '#b48cb4', '#66589a', '#4d4884', '#4d4884'])}
    ${gradient('mist', ['#f7a99600', '#f7a996b0'])}
    ${gradient('depth', ['#2b4a8a30', '#1b3a70a0', '#0e2048f0'])}
    ${relief('stone', '.007 .005', '#ffe0d0', 340)}
    <g id="view">${view}</g>
    <use href="#view" transform="translate(0 ${SHORE * 2}) scale(1 -1)"/>
    ${band(SHORE, SIDE, 'url(#depth)')}
    <g opacity=".35">${ripples(random, SHORE, 800, 1300, '#d9b7d8')}</g>
    ${ripples(random, SHORE, 1010, 90, '#ffdfa6')}
    ${birds(random, 1060, 500, '#35305c')}
    <g transform="translate(760 1130)">
      <path d="M-120,14 Q0,64 120,14Z" fill="#3b1c38" opacity=".55"/>
      <path d="M-134,-26 Q0,-16 134,-26 Q0,12 -134,-26" fill="#5a2028"/>
      <path d="M-134,-26 Q0,4 134,-26 Q132,12 96,18 H-96 Q-132,12 -134,-26" fill="#e8483c" stroke="#ffb48e" stroke-width="2"/>
    </g>
    <path d="${ridge(random, [1270, 1330, 1480, 1600, 1600, 1500, 1370], 24, SIDE)}" fill="#0c1228"/>
    ${[
      [70, 1320, 660],
      [200, 1350, 470],
      [310, 1400, 300],
      [1540, 1430, 430],
    ]
      .map(([x, foot, height]) => pine(random, x, foot, height, '#0c1228'))
      .join('')}`;
}
