// Renders each SVG in assets/source to the PNG of the same name in assets.
// Usage: npx tsx scripts/render-icons.ts

import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { findChromiumPath } from '../e2e/support/chromium-path';

const ASSET_DIRECTORY = path.join(__dirname, '..', 'assets');

const IMAGES = [
  // The App Store rejects an icon that has an alpha channel.
  { name: 'icon', sizePx: 1024, isTransparent: false },
  { name: 'adaptive-icon-background', sizePx: 1024, isTransparent: false },
  { name: 'adaptive-icon-foreground', sizePx: 1024, isTransparent: true },
  { name: 'adaptive-icon-monochrome', sizePx: 1024, isTransparent: true },
  { name: 'notification-icon', sizePx: 96, isTransparent: true },
  { name: 'splash-light', sizePx: 1024, isTransparent: true },
  { name: 'splash-dark', sizePx: 1024, isTransparent: true },
];

async function renderImages(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  try {
    const page = await browser.newPage();
    for (const { name, sizePx, isTransparent } of IMAGES) {
      const svg = await readFile(path.join(ASSET_DIRECTORY, 'source', `${name}.svg`), 'utf8');
      await page.setViewportSize({ width: sizePx, height: sizePx });
      await page.setContent(`<style>body { margin: 0 } svg { display: block }</style>${svg}`);
      await page.screenshot({
        path: path.join(ASSET_DIRECTORY, `${name}.png`),
        omitBackground: isTransparent,
      });
    }
  } finally {
    await browser.close();
  }
}

void renderImages();
