/** Scenes are drawn on a square of this side, and cut to a photo's shape afterwards. */
export const SIDE = 1600;

export type Random = (from?: number, to?: number) => number;

/** The same numbers on every run (the Park–Miller generator), so that a scene's pixels never change. */
export function seeded(seed: number): Random {
  let state = seed * 7919;
  return (from = 0, to = 1) => {
    state = (state * 48271) % 2147483647;
    return from + (state / 2147483647) * (to - from);
  };
}

export const repeat = (count: number, draw: (index: number) => string): string =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

/** Evenly spaced colours, from top to bottom unless `across`. */
export const gradient = (id: string, colors: string[], across = false): string =>
  `<linearGradient id="${id}" x2="${across ? 1 : 0}" y2="${across ? 0 : 1}">${repeat(
    colors.length,
    (index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${colors[index]}"/>`,
  )}</linearGradient>`;

export const band = (top: number, bottom: number, fill: string): string =>
  `<rect y="${top}" width="${SIDE}" height="${bottom - top}" fill="${fill}"/>`;

export const glow = (x: number, y: number, radius: number, color: string): string =>
  `<radialGradient id="glow${x}-${radius}"><stop stop-color="${color}"/><stop offset=".3" stop-color="${color}" stop-opacity=".45"/>
   <stop offset="1" stop-color="${color}" stop-opacity="0"/></radialGradient>
   <circle cx="${x}" cy="${y}" r="${radius}" fill="url(#glow${x}-${radius})"/>`;

/** A skyline through evenly spaced heights, roughened by midpoint displacement and closed at `base`. */
export function ridge(random: Random, heights: number[], roughness: number, base: number): string {
  let line = heights;
  for (let reach = roughness; line.length < 500; reach *= 0.56) {
    line = line.flatMap((y, index, all) =>
      index === 0 ? [y] : [(all[index - 1] + y) / 2 + random(-reach, reach), y],
    );
  }
  const points = line.map((y, index) => `${(index * SIDE) / (line.length - 1)},${Math.min(y, base)}`);
  return `M0,${base} L${points.join(' ')} V${base} Z`;
}

/** A filter that lights a flat shape as if it were rough stone. */
export const relief = (id: string, frequency: string, light: string, azimuth: number): string =>
  `<filter id="${id}" x="0" y="0" width="1" height="1" color-interpolation-filters="sRGB">
    <feTurbulence type="turbulence" baseFrequency="${frequency}" numOctaves="5" seed="4"/>
    <feDiffuseLighting surfaceScale="26" lighting-color="${light}"><feDistantLight azimuth="${azimuth}" elevation="32"/></feDiffuseLighting>
    <feComposite in2="SourceGraphic" operator="arithmetic" k1=".9" k3=".6"/>
    <feComposite in2="SourceGraphic" operator="in"/></filter>`;

/** Streaks of cloud between two heights, thinning towards both. */
export const clouds = (top: number, bottom: number, color: string, seed: number): string =>
  `<filter id="clouds${seed}" x="0" y="0" width="1" height="1" color-interpolation-filters="sRGB">
    <feTurbulence type="fractalNoise" baseFrequency=".0016 .011" numOctaves="5" seed="${seed}"/>
    <feComponentTransfer><feFuncA type="linear" slope="4" intercept="-1.95"/></feComponentTransfer>
    <feComposite in="SourceGraphic" operator="in"/></filter>
   ${gradient(`haze${seed}`, [`${color}00`, color, color, `${color}00`])}
   <g filter="url(#clouds${seed})" opacity=".8">${band(top, bottom, `url(#haze${seed})`)}</g>`;

export function pine(random: Random, x: number, foot: number, height: number, fill: string): string {
  const tiers = Math.round(8 + height / 14);
  const boughs = repeat(tiers, (tier) => {
    const depth = (tier + 1) / tiers;
    const y = foot - height + depth * height * 0.92;
    const [left, right] = [-1, 1].map((side) => x + side * depth * height * random(0.11, 0.22));
    const rise = (height / tiers) * 2.2;
    return `M${x},${y - rise} Q${x},${y - rise / 3} ${left},${y + random(0, rise / 4)} L${x},${y - rise / 8} L${right},${y + random(0, rise / 4)} Q${x},${y - rise / 3} ${x},${y - rise}`;
  });
  return `<path d="${boughs}" fill="${fill}"/><path d="M${x},${foot - height} L${x - height / 70},${foot} h${height / 35}Z" fill="${fill}"/>`;
}

/** Glints on water, which grow and spread from the horizon towards the viewer. */
export const ripples = (random: Random, horizon: number, x: number, spread: number, color: string): string =>
  repeat(520, () => {
    const near = random() ** 1.8;
    const offset = (random(-1, 1) + random(-1, 1)) * spread * (0.3 + near);
    return `<ellipse cx="${x + offset}" cy="${horizon + 4 + near * (SIDE - horizon)}" rx="${random(6, 22) * (1 + near * 3)}" ry="${0.8 + near * 1.8}" fill="${color}" opacity="${random(0.2, 0.8)}"/>`;
  });

export const birds = (random: Random, x: number, y: number, color: string): string =>
  repeat(
    6,
    () =>
      `<path transform="translate(${x + random(-150, 150)} ${y + random(-60, 60)}) rotate(${random(-18, 18)}) scale(${random(0.6, 1.2)})" d="M-16,-5 Q-6,-9 0,0 Q6,-9 16,-5 Q6,-5 0,4 Q-6,-5 -16,-5" fill="${color}"/>`,
  );
