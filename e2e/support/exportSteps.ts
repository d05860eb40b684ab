import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { readPdf } from '../../test/pdfReader';
import type { Phone } from './phone';

/** From the export screen, shares as PDF and returns the name and text of each file. */
export async function sharePdfs(phone: Phone, expectedFileCount = 1) {
  const downloads = [];
  phone.page.on('download', download => downloads.push(download));
  await phone.tapControl('Share PDF');
  await phone.expectText('Export ready');
  await expect.poll(() => downloads.length).toBe(expectedFileCount);
  return Promise.all(
    downloads.map(async download => ({
      name: download.suggestedFilename(),
      text: (await readPdf({ content: await readFile(await download.path(), 'base64') })).text,
    })),
  );
}
