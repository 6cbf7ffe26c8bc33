import { PALETTES, type Scheme } from './palettes';

/** Tells the browser the appearance: its own controls and toolbar, and the variables of public/index.html. */
export function paintPage(scheme: Scheme): void {
  const palette = PALETTES[scheme];
  const { style } = document.documentElement;
  style.colorScheme = scheme;
  for (const [role, color] of Object.entries(palette)) style.setProperty(`--${role}`, color);
  document.querySelector('meta[name="theme-color"]')?.setAttribute('content', palette.header);
}
