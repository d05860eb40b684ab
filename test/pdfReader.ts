import { Buffer } from 'node:buffer';
import { readFileSync } from 'node:fs';
import { PDFiumLibrary } from '@hyzyla/pdfium';

const WASM_PATH = require.resolve('@hyzyla/pdfium/pdfium.wasm');

let libraryPromise;

async function readPage(page) {
  const imageObjects = [...page.objects()].filter(object => object.type === 'image');
  const images = await Promise.all(imageObjects.map(object => object.getImageDataRaw()));
  const rawText = page.getText();
  return {
    lines: rawText.split(/\r?\n/),
    text: rawText.replace(/\s+/g, ' '),
    images: images.map(image => Buffer.from(image.data)),
  };
}

/** Parses a shared PDF with PDFium. In each `text`, every run of whitespace is one space. */
export async function readPdf({ content }) {
  libraryPromise ??= PDFiumLibrary.init({ wasmBinary: readFileSync(WASM_PATH) });
  const pdf = await (await libraryPromise).loadDocument(Buffer.from(content, 'base64'));
  try {
    const pages = await Promise.all([...pdf.pages()].map(readPage));
    return {
      pages,
      text: pages.map(page => page.text).join(' '),
      images: pages.flatMap(page => page.images),
    };
  } finally {
    pdf.destroy();
  }
}
