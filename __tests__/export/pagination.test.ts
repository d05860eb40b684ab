import { Buffer } from 'node:buffer';
import { createFactGrid } from '../../src/features/export/pdf/blocks/factGrid';
import { createPhotoGrid } from '../../src/features/export/pdf/blocks/photoBlocks';
import { createTable } from '../../src/features/export/pdf/blocks/tableBlocks';
import { createNumberedSections } from '../../src/features/export/pdf/blocks/textBlocks';
import { MAX_VOLUME_PHOTO_BYTES, renderPdf } from '../../src/features/export/pdf/renderPdf';
import { TEST_JPEG } from '../../test/fakeServices';
import { readPdf } from '../../test/pdfReader';

const COLUMNS = [{ header: 'Column header' }];

async function renderBlocks(blocks) {
  const volumes = [];
  await renderPdf([{ recordLabel: 'Record', unitName: 'North Pasture', digest: null, blocks }], {
    title: 'Test',
    exportTime: 'today',
    onProgress: async () => {},
    onVolume: async (content, number) => volumes.push({ number, ...(await readPdf({ content })) }),
  });
  return volumes;
}

/** The row heights vary with `index`, so that page breaks fall at many different offsets. */
function createRow(index, maxLineCount) {
  return [`row${index}${'\nline'.repeat((index * 7) % maxLineCount)}`];
}

function createLargePhotos(photoCount) {
  const base64 = Buffer.concat([TEST_JPEG], MAX_VOLUME_PHOTO_BYTES / 2).toString('base64');
  return Array.from({ length: photoCount }, (_, index) => ({
    id: `photo${index}`,
    readBase64: async () => base64,
    caption: [],
  }));
}

test('keeps each heading on the page where its first row starts', async () => {
  const sections = Array.from({ length: 120 }, (_, index) => ({
    title: `heading${index}`,
    blocks: createTable(COLUMNS, [createRow(index, 61)]),
  }));

  const [{ pages }] = await renderBlocks(createNumberedSections(sections));

  expect(pages.map(({ text }) => text.match(/(?<=heading)\d+/g))).toEqual(
    pages.map(({ text }) => text.match(/(?<=row)\d+/g)),
  );
});

test.each([1, 3, 23])(
  'prints the header once, at the top of each page, with rows of up to %i lines',
  async maxLineCount => {
    const rows = Array.from({ length: 900 }, (_, index) => createRow(index, maxLineCount));

    const [{ pages }] = await renderBlocks(createTable(COLUMNS, rows));

    expect(new Set(pages.map(({ lines }) => lines.lastIndexOf('Column header')))).toEqual(
      new Set([0]),
    );
  },
);

test('widens a fact whose name of unprintable characters is taller than a page in one column', async () => {
  const facts = ['森'.repeat(200), 'second', 'third'].map(value => ({ label: 'Name', value }));

  const [{ pages }] = await renderBlocks(createFactGrid(facts));

  expect(pages).toHaveLength(1);
  expect(pages[0].text.replaceAll(' ', '')).toContain('[U+68EE]'.repeat(200));
});

test('prints every word of a 20,000-character cell', async () => {
  const [{ text }] = await renderBlocks(createTable(COLUMNS, [['word '.repeat(4000)]]));

  expect(text.match(/word/g)).toHaveLength(4000);
});

test('continues in a second file when more photos follow a full file', async () => {
  const volumes = await renderBlocks(createPhotoGrid(createLargePhotos(3), 2));

  expect(volumes.map(({ number, images }) => [number, images.length])).toEqual([
    [1, 2],
    [2, 1],
  ]);
  expect(volumes[1].text).toContain('Part 2 · Page 1 of 1');
});

test('stays in one file when only text follows a full file', async () => {
  const blocks = [...createPhotoGrid(createLargePhotos(2), 2), ...createTable(COLUMNS, [['text']])];

  const volumes = await renderBlocks(blocks);

  expect(volumes.map(({ number }) => number)).toEqual([null]);
});
