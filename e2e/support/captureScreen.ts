import AxeBuilder from '@axe-core/playwright';
import { expect, type Locator } from '@playwright/test';
import { resetTextScale, setTextScale, setWindowFontScale } from './fontScale';
import type { Phone } from './phone';

// The last variant is the default one, so a test continues in the state in which it began.
const VARIANTS = [
  { colorScheme: 'light', width: 320, height: 640 },
  { colorScheme: 'dark', width: 320, height: 640 },
  { colorScheme: 'dark', width: 390, height: 844 },
  { colorScheme: 'light', width: 390, height: 844 },
] as const;

const LARGE_TEXT_VARIANT = { fontScale: 2, width: 320, height: 640 };

const STABLE_FRAME_COUNT = 4;
const MIN_TOAST_DURATION_MS = 2000;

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

async function saveScreenshot({ page }: Phone, fileName: string, scrollTarget?: Locator) {
  await scrollTarget?.first().evaluate(element => element.scrollIntoView());
  await page.screenshot({ path: `screenshots/${fileName}.png` });
}

async function captureLargeText(phone: Phone, name: string, scrollTarget?: Locator) {
  const { page } = phone;
  const originalViewport = page.viewportSize();
  const { fontScale, width, height } = LARGE_TEXT_VARIANT;
  await page.setViewportSize({ width, height });
  await waitForStableMarkup(phone);
  await setWindowFontScale(page, fontScale);
  // A virtualized list mounts other rows when its row heights change.
  do {
    await waitForStableMarkup(phone);
  } while ((await setTextScale(page, fontScale)) > 0);
  await saveScreenshot(phone, `large-text-${width}/${name}`, scrollTarget);
  await resetTextScale(page);
  await page.setViewportSize(originalViewport);
  await waitForStableMarkup(phone);
}

/**
 * Saves the screen as screenshots/<variant>/<name>.png, and checks it with axe-core. In each variant,
 * it first scrolls `scrollTarget` to the top.
 */
export async function captureScreen(phone: Phone, name: string, scrollTarget?: Locator) {
  for (const { colorScheme, width, height } of VARIANTS) {
    await phone.page.emulateMedia({ colorScheme });
    await phone.page.setViewportSize({ width, height });
    await waitForStableMarkup(phone);
    await saveScreenshot(phone, `${colorScheme}-${width}/${name}`, scrollTarget);
    if (width === 390) {
      expect.soft(await listSeriousViolations(phone), `${name}, ${colorScheme}`).toEqual([]);
    }
  }
  await captureLargeText(phone, name, scrollTarget);
}

/** Until the next launch, drops each new timer that could close a toast during its capture. */
export async function keepToastsOpen({ page }: Phone) {
  await page.evaluate(minDelayMs => {
    const setTimer = window.setTimeout;
    Object.assign(window, {
      setTimeout: (callback: () => void, delayMs = 0) =>
        delayMs < minDelayMs ? setTimer(callback, delayMs) : 0,
    });
  }, MIN_TOAST_DURATION_MS);
}
