// Draws the app's mark, a stopwatch with a sunny quarter, into assets/. Run: node scripts/drawIcons.mjs
import sharp from 'sharp';

const ground = (radius) => `
  <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#3B82F6"/><stop offset="1" stop-color="#1D4ED8"/></linearGradient>
  <rect x="-50" y="-50" width="100" height="100" rx="${radius}" fill="url(#sky)"/>`;

const mark = (scale) => `
  <g transform="scale(${scale}) translate(0 4)" fill="none" stroke="#FFFFFF" stroke-linecap="round" stroke-linejoin="round">
    <path d="M4.5 -4.5V-17.4A18 18 0 0 1 17.4 -4.5Z" fill="#FBBF24" stroke="#FBBF24" stroke-width="1.5"/>
    <circle r="26" stroke-width="5.5"/>
    <path d="M-6 -35H6M0 -35V-27M20.5 -20.5L24.5 -24.5" stroke-width="5"/>
    <path d="M-1.5 -16V1.5H16" stroke-width="4.5"/>
  </g>`;

const PICTURES = {
  icon: [1024, ground(0) + mark(1)],
  // Android shows only the middle two thirds of an adaptive icon.
  'adaptive-icon': [1024, mark(0.66)],
  logo: [512, ground(50) + mark(0.92)],
  favicon: [64, ground(22) + mark(1.15)],
};

for (const [name, [size, shapes]] of Object.entries(PICTURES)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="-50 -50 100 100">${shapes}</svg>`;
  await sharp(new TextEncoder().encode(svg)).png().toFile(`assets/${name}.png`);
}
