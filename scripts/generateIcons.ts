// Renders the icon files in assets/ from the app's mark.
import { chromium } from '@playwright/test';
import { getChromiumLaunchOptions } from '@/test/support/chromium';
import { BRAND_MARK_PATH } from '@/theme/brandMark';
import { PALETTES } from '@/theme/colors';

const { accent, onAccent, onMark } = PALETTES.dark;

// Android masks an adaptive icon down to the central 61% of its canvas.
const ICONS = [
  { name: 'icon', size: 1024, markScale: 0.68, color: onAccent, background: accent },
  { name: 'adaptive-icon', size: 1024, markScale: 0.46, color: onAccent },
  { name: 'monochrome-icon', size: 1024, markScale: 0.46, color: onMark },
  { name: 'notification-icon', size: 96, markScale: 1, color: onMark },
  { name: 'splash-icon', size: 1024, markScale: 0.8, color: accent },
];

async function generateIcons() {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  for (const { name, size, markScale, color, background } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`
      <body style="margin: 0; background: ${background ?? 'transparent'}">
        <svg viewBox="0 0 100 100" style="display: block; scale: ${markScale}">
          <path d="${BRAND_MARK_PATH}" fill="${color}" />
        </svg>
      </body>`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: !background });
  }
  await browser.close();
}

generateIcons();
