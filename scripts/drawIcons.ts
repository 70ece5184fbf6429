// Draws every icon of both phone projects from the one mark: `npm run icons`.
import { mkdir, writeFile } from 'node:fs/promises';
import sharp from 'sharp';

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/Temavia/Images.xcassets';
const DENSITIES = { mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 };
const LAUNCH_POINTS = 112;

const BLUE = '#2341DB';
const NIGHT_BLUE = '#93A5FF';
const WHITE = '#FFFFFF';

// On Android's adaptive canvas of 108, whose middle 72 are visible.
const DOTS = [
  [33, 66],
  [42, 51],
  [55, 57],
  [61, 39],
  [75, 48],
  [68, 69],
] as const;
const RADIUS = 4.25;
const STROKE = 2.4;

const line = `M${DOTS.join(' L')}`;
const arc = (dx: number) => `a${RADIUS},${RADIUS} 0 1,0 ${dx},0`;
const dots = DOTS.map(
  ([x, y]) => `M${x - RADIUS},${y} ${arc(2 * RADIUS)} ${arc(-2 * RADIUS)}z`,
).join(' ');

function draw(size: number, { ground = BLUE, ink = WHITE, corner = 0 } = {}) {
  return sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" viewBox="18 18 72 72" width="${size}" height="${size}">
      <rect x="18" y="18" width="72" height="72" rx="${corner}" fill="${ground}"/>
      <path d="${line}" fill="none" stroke="${ink}" stroke-width="${STROKE}"/>
      <path d="${dots}" fill="${ink}"/>
    </svg>`),
  );
}

await writeFile(
  `${ANDROID}/drawable/mark.xml`,
  `<!-- Drawn by scripts/drawIcons.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:strokeColor="${WHITE}" android:strokeWidth="${STROKE}" android:pathData="${line}" />
    <path android:fillColor="${WHITE}" android:pathData="${dots}" />
</vector>
`,
);

// Android 7 has no adaptive icons.
for (const [density, size] of Object.entries(DENSITIES)) {
  const folder = `${ANDROID}/mipmap-${density}`;
  await mkdir(folder, { recursive: true });
  await draw(size, { corner: 36 }).toFile(`${folder}/ic_launcher.png`);
}

// Xcode derives the smaller sizes. The App Store refuses a main icon with alpha.
const appIcon = `${IOS}/AppIcon.appiconset`;
await draw(1024).removeAlpha().toFile(`${appIcon}/light.png`);
await draw(1024, { ground: 'none', ink: NIGHT_BLUE }).toFile(
  `${appIcon}/dark.png`,
);
await draw(1024, { ground: 'black' })
  .removeAlpha()
  .toFile(`${appIcon}/tinted.png`);

for (const scale of [2, 3]) {
  await draw(LAUNCH_POINTS * scale, { corner: 16 }).toFile(
    `${IOS}/LaunchMark.imageset/mark@${scale}x.png`,
  );
}
