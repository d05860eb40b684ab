import { addMinutes } from 'date-fns';
import { buildTimeline, formatTimelineLabels, listLogEntries } from '../../src/features/burns';
import { listNewestEntries } from '../../src/features/burns/timeline.repository';
import {
  addTestEntry,
  completeTestBurn,
  correctTestEntry,
  createBurnFixture,
} from '../../test/burnHelpers';
import { TEST_START_TIME } from '../../test/fakeClock';

let device;
let burn;

beforeEach(async () => {
  ({ device, burn } = await createBurnFixture());
});

function addNote(text, minuteOffset = 0) {
  const at = addMinutes(TEST_START_TIME, minuteOffset).toISOString();
  return addTestEntry(device, burn.id, { kind: 'note', text, at });
}

async function getLabels({ id }) {
  const timeline = buildTimeline(burn, await listLogEntries(device.store.database, burn.id));
  return formatTimelineLabels(
    timeline.find(item => item.entry.id === id),
    burn.timeZone,
  );
}

test('entries are ordered by the time of the event, not of the write', async () => {
  const entries = [await addNote('second', -5), await addNote('first', -10)];

  expect(buildTimeline(burn, entries).map(item => item.entry.text)).toEqual(['first', 'second']);
});

test.each([
  [-15, []],
  [-16, ['Written 10:00 AM']],
  [-24 * 60, ['Written Jan 9, 2027, 10:00 AM CST']],
])('an event at minute %i from its write has the labels %j', async (minuteOffset, expected) => {
  expect(await getLabels(await addNote('Note', minuteOffset))).toEqual(expected);
});

test('a time five minutes ahead is accepted', async () => {
  expect(await addNote('Note', 5)).toMatchObject({ at: '2027-01-09T16:05:00.000Z' });
});

test('a time six minutes ahead is refused', async () => {
  await expect(addNote('Note', 6)).rejects.toThrow('in the future');
});

test('a correction marks the original and carries its reason', async () => {
  const original = await addNote('West line');
  device.clock.advanceTime(120_000);

  const correction = await correctTestEntry(device, original.id, { kind: 'note' }, 'Wrong line');

  expect(await getLabels(original)).toEqual(['Corrected']);
  expect(await getLabels(correction)).toEqual(['Correction: Wrong line', 'Written 10:02 AM']);
});

test('a correction without a reason is refused', async () => {
  const { id } = await addNote('West line');

  await expect(correctTestEntry(device, id, { kind: 'note' }, ' ')).rejects.toThrow('Say why');
});

test('the latest version of each independent correction is marked as competing', async () => {
  const original = await addNote('original');
  const first = await correctTestEntry(device, original.id, { kind: 'note', text: 'A1' });
  await correctTestEntry(device, original.id, { kind: 'note', text: 'B1' });
  await correctTestEntry(device, first.id, { kind: 'note', text: 'A2' });

  const timeline = buildTimeline(burn, await listLogEntries(device.store.database, burn.id));

  const competingItems = timeline.filter(item => item.hasCompetingCorrection);
  expect(competingItems.map(item => item.entry.text).sort()).toEqual(['A2', 'B1']);
});

test('an entry written after completion is labeled as added', async () => {
  burn = await completeTestBurn(device, burn.id);
  device.clock.advanceTime(1000);

  expect(await getLabels(await addNote('Patrol'))).toEqual(['Added after completion']);
});

test('an earlier entry that the digest does not cover is labeled as received', async () => {
  const entry = await addNote('From another device');
  device.clock.advanceTime(1000);
  const completeBurn = await completeTestBurn(device, burn.id);

  burn = { ...completeBurn, entryIds: completeBurn.entryIds.filter(id => id !== entry.id) };

  expect(await getLabels(entry)).toEqual(['Received after completion']);
});

test('a page holds the newest entries, and reuses those that it read before', async () => {
  await addNote('oldest', -3);
  await addNote('middle', -2);
  const firstPage = await listNewestEntries(device.store.database, burn.id, 2, []);
  await addNote('newest', -1);

  const page = await listNewestEntries(device.store.database, burn.id, 2, firstPage);

  expect(page.map(entry => entry.text)).toEqual(['newest', 'middle']);
  expect(page[1]).toBe(firstPage[0]);
});
