import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

test('launch screen', async ({ phone }) => {
  await phone.launchApp({ stalledTable: 'kysely_migration' });
  await expect(phone.getControl('Loading', 'progressbar')).toBeVisible();
  await captureScreen(phone, 'launch');
});

test('crash screen', async ({ phone }) => {
  await phone.launchApp({ sample: 'standard' });
  await phone.expectText('Creek Bottom');
  // The unit screen formats the unit's acres during render.
  await phone.page.evaluate(() => {
    Object.defineProperty(Intl.NumberFormat.prototype, 'format', {
      get() {
        throw new Error('simulated render failure');
      },
    });
  });
  await phone.tapElement(phone.getText('Creek Bottom'));
  await phone.expectText('Something went wrong');
  await captureScreen(phone, 'crash');
});
