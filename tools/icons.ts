/** Renders the app's icons from assets/mark.svg. Run it after changing the mark: `npm run icons`. */
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

import { palette } from '../src/theme/colors';

interface Icon {
  name: string;
  side: number;
  /** The mark's side, as a share of the icon's. */
  markShare: number;
  /** The corner radius of a coral ground, as a share of the side. Without one the ground is clear. */
  groundRadius?: number;
}

/** Android shows the middle 72 of an adaptive icon's 108 units. */
const ADAPTIVE_SHARE = 72 / 108;
/** The corners that iOS gives an icon. */
const ROUNDED = 0.225;

const ICONS: Icon[] = [
  { name: 'icon', side: 1024, markShare: 1, groundRadius: 0 },
  { name: 'adaptive-icon', side: 1024, markShare: ADAPTIVE_SHARE },
  { name: 'monochrome-icon', side: 1024, markShare: ADAPTIVE_SHARE },
  { name: 'splash-icon', side: 1024, markShare: 1, groundRadius: ROUNDED },
  { name: 'favicon', side: 96, markShare: 1, groundRadius: ROUNDED },
];

const asset = (name: string) => fileURLToPath(new URL(`../assets/${name}`, import.meta.url));

for (const { name, side, markShare, groundRadius } of ICONS) {
  const ground =
    groundRadius === undefined
      ? ''
      : `<rect width="${side}" height="${side}" rx="${side * groundRadius}" fill="${palette.coral400}"/>`;
  const mark = await sharp(asset('mark.svg'))
    .resize(Math.round(side * markShare))
    .toBuffer();
  const icon = sharp(
    await sharp(Buffer.from(`<svg width="${side}" height="${side}">${ground}</svg>`))
      .composite([{ input: mark }])
      .toBuffer(),
  );
  // The App Store refuses an icon that has an alpha channel.
  await (groundRadius === 0 ? icon.removeAlpha() : icon)
    .png({ compressionLevel: 9 })
    .toFile(asset(`${name}.png`));
}
