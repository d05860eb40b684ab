import { expect, test } from '../support/fixtures';

/** Sends both taps with timestamps 150 ms apart, the second once `nextText` has appeared. */
async function doubleTapControl(phone, control, nextText) {
  await control.hover();
  const { x, y, width, height } = await control.boundingBox();
  const session = await phone.page.context().newCDPSession(phone.page);
  const mouseEvent = { x: x + width * 0.75, y: y + height / 2, button: 'left', clickCount: 1 };

  async function sendTap(timestamp) {
    await session.send('Input.dispatchMouseEvent', {
      ...mouseEvent,
      type: 'mousePressed',
      timestamp,
    });
    await session.send('Input.dispatchMouseEvent', {
      ...mouseEvent,
      type: 'mouseReleased',
      timestamp,
    });
  }

  const firstTimestampSeconds = Date.now() / 1000;
  await sendTap(firstTimestampSeconds);
  await phone.expectText(nextText);
  await sendTap(firstTimestampSeconds + 0.15);
}

test.beforeEach(({ phone }) => phone.launchApp({ sample: 'standard', isOffline: true }));

test('a double tap on Finalize does not lock the plan', async ({ phone }) => {
  await phone.openUnitTab('Plans', 'North Pasture');
  await phone.tapControl(/^Spring prairie burn/);
  await phone.tapControl('Duplicate');
  await phone.tapControl('For this unit');

  await doubleTapControl(phone, phone.getControl('Finalize'), 'Sign and finalize');

  await phone.tapControl('Close');
  await expect(phone.getText('Ready to finalize')).toBeVisible();
});

test('a double tap does not dismiss the dialog that it opens', async ({ phone }) => {
  await phone.tapControl(/North Pasture is burning/);

  await doubleTapControl(phone, phone.getControl('Mop-up', 'radio'), 'Start mop-up');

  await phone.tapControl('Start mop-up');
  await expect(phone.getControl('Mop-up', 'radio')).toBeChecked();
});
