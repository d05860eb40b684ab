import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('photo of a log entry', async ({ phone }) => {
  await phone.launch({ sample: 'standard', isCameraDenied: true });
  await phone.tap(/North Pasture is burning/);
  await phone.tap('Spot fire');
  await phone.tap('Take photo');
  await phone.expectText('Camera is off for Emberlog');
  await captureScreen(phone, 'photo-camera-denied');
  await phone.simulate({ isCameraDenied: false });
  await phone.tap('Take photo');
  await captureScreen(phone, 'photo-camera');
  await phone.tap('Capture');
  await phone.expectText('Retake');
  await captureScreen(phone, 'photo-attached');
  await phone.tap('View photo');
  await captureScreen(phone, 'photo-expanded');
});
