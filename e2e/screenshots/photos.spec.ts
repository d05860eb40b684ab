import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('photo of a log entry', async ({ phone }) => {
  await phone.launchApp({ sample: 'standard', isCameraDenied: true });
  await phone.tapControl(/North Pasture is burning/);
  await phone.tapControl('Spot fire');
  await phone.tapControl('Take photo');
  await phone.expectText('Camera is off for Emberlog');
  await captureScreen(phone, 'photo-camera-denied', phone.getText('Photo'));
  await phone.simulateConditions({ isCameraDenied: false, isCameraUnavailable: true });
  await phone.tapControl('Take photo');
  await phone.expectText('The camera isn’t available');
  await captureScreen(phone, 'photo-camera-unavailable', phone.getText('Photo'));
  await phone.simulateConditions({ isCameraUnavailable: false });
  await phone.tapControl('Take photo');
  await captureScreen(phone, 'photo-camera');
  await phone.tapControl('Capture');
  await phone.expectText('Retake');
  await captureScreen(phone, 'photo-attached', phone.getText('Photo'));
  await phone.tapControl('View photo');
  await captureScreen(phone, 'photo-expanded');
});
