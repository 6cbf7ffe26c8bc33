// Draws the app's icons from the logo and the palettes into assets/.
import { writeFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { LOGO_BOX, LOGO_PATH } from '../src/styles/logo';
import { PALETTES, TINTED_ICON } from '../src/styles/palettes';

const SIZE = 1024;
const { light, dark } = PALETTES;

interface Drawing {
  mark: string;
  ground?: string;
  /** The share of the icon's side that the logo's box takes. */
  share: number;
}

const ICONS = {
  icon: { mark: light.onHeader, ground: light.header, share: 0.78 },
  'icon-dark': { mark: dark.primary, ground: dark.background, share: 0.78 },
  'icon-tinted': { ...TINTED_ICON, share: 0.78 },
  // Android may mask all but the middle 61%.
  'icon-foreground': { mark: light.onHeader, share: 0.56 },
  splash: { mark: light.onHeader, share: 0.9 },
} satisfies Record<string, Drawing>;

function svgOf({ mark, ground, share }: Drawing): string {
  const margin = (SIZE * (1 - share)) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${SIZE}" height="${SIZE}" viewBox="0 0 ${SIZE} ${SIZE}">
  ${ground ? `<rect width="${SIZE}" height="${SIZE}" fill="${ground}"/>` : ''}
  <path transform="translate(${margin.toFixed(1)} ${margin.toFixed(1)}) scale(${((SIZE * share) / LOGO_BOX).toFixed(2)})" fill="${mark}" fill-rule="evenodd" d="${LOGO_PATH}"/>
</svg>
`;
}

async function drawIcons(): Promise<void> {
  writeFileSync('assets/icon.svg', svgOf(ICONS.icon));
  const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH });
  const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
  for (const [name, drawing] of Object.entries(ICONS)) {
    await page.setContent(`<body style="margin:0">${svgOf(drawing)}</body>`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void drawIcons();
