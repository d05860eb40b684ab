import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('audit wizard', async ({ phone }) => {
  await phone.launchApp({ sample: 'standard' });
  await phone.openUnitTab('Audits', 'Creek Bottom');
  await phone.expectText('No audits yet');
  await captureScreen(phone, 'audits-empty');
  await phone.tapControl('New audit');
  for (const level of ['Low', 'Low', 'Low', 'Low', 'High', 'Low', 'Low']) {
    await phone.tapControl(new RegExp(`^${level}:`), 'radio');
    if (level === 'High') {
      await captureScreen(phone, 'audit-step');
    }
    await phone.tapControl(/^(Next|See result)$/);
  }
  await captureScreen(phone, 'audit-result');
  await captureScreen(phone, 'audit-factors', phone.getText('Contributing factors'));
});

test('audit history', async ({ phone }) => {
  await phone.launchApp({ sample: 'standard' });
  await phone.openUnitTab('Audits', 'Longleaf Block 4');
  await phone.expectText('Audit history');
  await captureScreen(phone, 'audits');
  await phone.tapControl(/Yellow · 16.5/);
  await phone.expectText('Saved and locked');
  await captureScreen(phone, 'audit-saved');
});
