import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

// `openParent` runs before queries on `table` stall or fail, and `open` runs after.
const SCREENS = [
  { name: 'plans', table: 'plans', open: phone => phone.openUnitTab('Plans', 'Creek Bottom') },
  { name: 'audits', table: 'audits', open: phone => phone.openUnitTab('Audits', 'Creek Bottom') },
  { name: 'burns', table: 'burns', open: phone => phone.openUnitTab('Burns', 'Creek Bottom') },
  {
    name: 'stewardship',
    table: 'trees',
    open: phone => phone.openUnitTab('Stewardship', 'Creek Bottom'),
  },
  {
    name: 'burn-log',
    table: 'log_entries',
    open: phone => phone.tapControl(/North Pasture is burning/),
  },
  {
    name: 'export',
    table: 'trees',
    openParent: phone => phone.openUnitTab('Audits', 'Creek Bottom'),
    open: phone => phone.tapControl('Export unit'),
  },
  {
    name: 'recently-deleted',
    table: 'server_deletions',
    openParent: phone => phone.tapControl('Settings'),
    open: phone => phone.tapControl(/^Recently deleted/),
  },
];

for (const { name, table, openParent, open } of SCREENS) {
  test(`${name}, loading and failed`, async ({ phone }) => {
    await phone.launchApp({ sample: 'standard' });
    await phone.expectText('Creek Bottom');
    await openParent?.(phone);
    await phone.simulateConditions({ stalledTable: table });
    await open(phone);
    await expect(phone.getControl('Loading', 'progressbar')).toBeVisible();
    await captureScreen(phone, `${name}-loading`);

    await phone.launchApp({ stalledTable: null });
    await phone.expectText('Creek Bottom');
    await openParent?.(phone);
    await phone.simulateConditions({ failingTable: table });
    await open(phone);
    await expect(phone.getControl('Try again')).toBeVisible();
    await captureScreen(phone, `${name}-error`);
  });
}
