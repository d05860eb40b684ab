import { expect, type Locator, type Page } from '@playwright/test';
import { SETTINGS_STORAGE_KEY, type PreviewSettings } from '../../dev/previewSettings';
import {
  DOUBLE_TAP_INTERVAL_MS,
  isDoubleTap,
  type TouchPoint,
} from '../../src/shared/utils/doubleTap';

interface LaunchOptions extends Partial<PreviewSettings> {
  /** A data set from dev/sampleData. Without it a new phone starts on the welcome screen. */
  sample?: string;
}

/** Drives the app in one browser context, which stands for one phone. */
export class Phone {
  private previousTouch: TouchPoint | null = null;

  constructor(readonly page: Page) {}

  /** Starts or restarts the app. Stored records and earlier settings remain. */
  async launchApp({ sample, ...settings }: LaunchOptions = {}) {
    // Any page of the preview's origin gives access to its storage.
    await this.page.goto(`${process.env.PREVIEW_URL}/webpack-dev-server`);
    await this.simulateConditions(settings);
    await this.page.goto(
      `${process.env.PREVIEW_URL}/phone.html${sample ? `?sample=${sample}` : ''}`,
    );
    // Writing a sample takes as long as its size requires, so only the test's timeout applies.
    await expect(this.page.locator('#root > *')).toBeAttached({ timeout: 0 });
  }

  /** Changes the simulated conditions, as the preview's panel does. */
  async simulateConditions(settings: Partial<PreviewSettings>) {
    await this.page.evaluate(
      ({ key, changes }) => {
        localStorage.setItem(
          key,
          JSON.stringify({ ...JSON.parse(localStorage.getItem(key)), ...changes }),
        );
        window.dispatchEvent(new Event('storage'));
      },
      { key: SETTINGS_STORAGE_KEY, changes: settings },
    );
  }

  /** A string matches the whole name. The name of a card is all of its text, so use a RegExp. */
  getControl(name: string | RegExp, role: Parameters<Page['getByRole']>[0] = 'button') {
    return this.page.getByRole(role, { name, exact: true });
  }

  /** Ignores the hidden screens below the top one. */
  getText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  /** Pauses first if the app would otherwise ignore the tap as the second half of a double tap. */
  async tapElement(element: Locator) {
    await element.hover();
    const { x, y, width, height } = await element.boundingBox();
    const position = { pageX: x + width / 2, pageY: y + height / 2 };
    if (isDoubleTap(this.previousTouch, { ...position, timestamp: Date.now() })) {
      await this.page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS);
    }
    await element.click();
    this.previousTouch = { ...position, timestamp: Date.now() };
  }

  async tapControl(...control: Parameters<Phone['getControl']>) {
    await this.tapElement(this.getControl(...control));
  }

  async fillField(label: string | RegExp, text: string) {
    await this.getControl(label, 'textbox').fill(text);
  }

  async fillFields(textsByLabel: Record<string, string>) {
    for (const [label, text] of Object.entries(textsByLabel)) {
      await this.fillField(label, text);
    }
  }

  async expectText(text: string | RegExp) {
    await expect(this.getText(text).first()).toBeVisible();
  }

  /** From the home screen, opens a tab of the unit. */
  async openUnitTab(tabName: string, unitName: string) {
    await this.tapElement(this.getText(unitName));
    await this.tapControl(tabName, 'tab');
  }
}
