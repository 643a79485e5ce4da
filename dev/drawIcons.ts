import { MARK } from '@/shared/ui/mark';
import { chromium } from '@playwright/test';
import { chromiumOptions } from './chromium';

const NAVY = '#002D72';
const SKY = '#38BDF8';

// Android masks an adaptive icon down to its middle, so the mark is drawn smaller there.
const ICONS = [
  { name: 'icon', size: 1024, margin: 0, tick: SKY, ground: NAVY },
  { name: 'adaptive-icon', size: 1024, margin: 25, tick: SKY },
  { name: 'monochrome-icon', size: 1024, margin: 25, tick: 'white' },
  { name: 'splash-icon', size: 1024, margin: 0, tick: SKY },
  { name: 'notification-icon', size: 96, margin: -10, tick: 'white' },
];

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch(chromiumOptions());
  for (const { name, size, margin, tick, ground } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<body style="margin:0;background:${ground ?? 'none'}">
      <svg style="display:block" viewBox="${-margin} ${-margin} ${100 + 2 * margin} ${100 + 2 * margin}"
        fill="none" stroke-width="${MARK.strokeWidth}" stroke-linecap="round" stroke-linejoin="round">
        <path d="${MARK.ring}" stroke="white"/><path d="${MARK.tick}" stroke="${tick}"/>
      </svg>`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: !ground });
  }
  await browser.close();
}

void drawIcons();
