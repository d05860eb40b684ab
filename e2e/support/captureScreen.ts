import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import type { Phone } from './phone';

// The last variant is the default one, so a test continues in the state in which it began.
const VARIANTS = [
  { colorScheme: 'light', width: 320, height: 640 },
  { colorScheme: 'dark', width: 320, height: 640 },
  { colorScheme: 'dark', width: 390, height: 844 },
  { colorScheme: 'light', width: 390, height: 844 },
] as const;

const STABLE_FRAME_COUNT = 4;

/** Waits until the markup has stopped changing, which also ends JavaScript animations. */
async function waitForStableMarkup({ page }: Phone) {
  await page.evaluate(async requiredFrameCount => {
    let previousMarkup = '';
    for (let stableFrameCount = 0; stableFrameCount < requiredFrameCount; ) {
      await new Promise(requestAnimationFrame);
      stableFrameCount = document.body.innerHTML === previousMarkup ? stableFrameCount + 1 : 0;
      previousMarkup = document.body.innerHTML;
    }
  }, STABLE_FRAME_COUNT);
}

async function listSeriousViolations({ page }: Phone) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    // Concerns scrolling with a browser's keyboard, which a phone's scroll view does not need.
    .disableRules('scrollable-region-focusable')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`);
}

/** Saves the screen as screenshots/<scheme>-<width>/<name>.png, and checks it with axe-core. */
export async function captureScreen(phone: Phone, name: string) {
  for (const { colorScheme, width, height } of VARIANTS) {
    await phone.page.emulateMedia({ colorScheme });
    await phone.page.setViewportSize({ width, height });
    await waitForStableMarkup(phone);
    await phone.page.screenshot({ path: `screenshots/${colorScheme}-${width}/${name}.png` });
    if (width === 390) {
      expect.soft(await listSeriousViolations(phone), `${name}, ${colorScheme}`).toEqual([]);
    }
  }
}
