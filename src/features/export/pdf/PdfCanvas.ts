import { jsPDF } from 'jspdf';
import { sumNumbers } from '../../../shared/utils/number.utils';
import { pdfColors } from '../../../theme/pdfColors';
import fonts from './fonts.generated.json';
import {
  FONT_FAMILY,
  getLineHeight,
  LINE_HEIGHT_FACTOR,
  PAGE,
  RULE_WIDTH,
  type PdfTextStyle,
} from './pdfStyles';
import { sanitizeText } from './sanitizeText';

export interface Point {
  x: number;
  y: number;
}

export interface Box extends Point {
  width: number;
  height: number;
}

export interface StyledText {
  text: string;
  style: PdfTextStyle;
}

/** A piece of content that is drawn at `canvas.y` and moves it down. */
export interface PdfBlock {
  /** Returns the height that must be free on the page where the block starts. */
  measureHeight(canvas: PdfCanvas): number;
  drawContent(canvas: PdfCanvas): void | Promise<void>;
  /** True for a heading, which must not end a page. */
  isKeptWithNext?: boolean;
  hasPhotos?: boolean;
}

/** A position that receives the first page number of the part `target` once that is known. */
interface PageReference {
  target: object;
  pageNumber: number;
  topRight: Point;
}

/** One PDF file in progress. Coordinates are points from the top left corner of the page. */
export class PdfCanvas {
  readonly pdf = new jsPDF({
    unit: 'pt',
    format: 'letter',
    // jsPDF would deflate all pages in one call that blocks the JavaScript thread.
    compress: false,
    putOnlyUsedFonts: true,
    floatPrecision: 3,
  });
  /** The top of the free space on the current page. */
  y = PAGE.top;
  photoByteCount = 0;
  readonly pageReferences: PageReference[] = [];

  constructor() {
    for (const [fontStyle, base64] of Object.entries(fonts)) {
      this.pdf.addFileToVFS(`${fontStyle}.ttf`, base64);
      this.pdf.addFont(`${fontStyle}.ttf`, FONT_FAMILY, fontStyle);
    }
    this.pdf.setFont(FONT_FAMILY).setLineHeightFactor(LINE_HEIGHT_FACTOR).setLanguage('en-US');
  }

  getPageNumber(): number {
    return this.pdf.getCurrentPageInfo().pageNumber;
  }

  /** Starts a new page, unless the current page is empty. */
  startPage(): void {
    if (this.y > PAGE.top) {
      this.pdf.addPage();
      this.y = PAGE.top;
    }
  }

  reserveHeight(height: number): void {
    if (this.y + height > PAGE.bottom) {
      this.startPage();
    }
  }

  /** Returns sanitized lines of at most `width`. */
  wrapText({ text, style }: StyledText, width: number): string[] {
    this.setFont(style);
    return this.pdf.splitTextToSize(this.sanitizeForFont(text), width);
  }

  measureTextWidth({ text, style }: StyledText): number {
    this.setFont(style);
    return this.pdf.getTextWidth(this.sanitizeForFont(text));
  }

  /** Draws without wrapping. `y` is the top of the line box. */
  drawText(
    { text, style }: StyledText,
    { x, y }: Point,
    align: 'left' | 'center' | 'right' = 'left',
  ): void {
    this.setFont(style);
    this.pdf.setTextColor(style.textColor);
    this.pdf.text(this.sanitizeForFont(text), x, y + style.fontSize, { align });
  }

  measureTextColumn(paragraphs: StyledText[], width: number): number {
    return sumNumbers(
      paragraphs.map(item => this.wrapText(item, width).length * getLineHeight(item.style)),
    );
  }

  /** Draws wrapped paragraphs from `y` down, continues on a new page if necessary, and moves `y`. */
  drawTextColumn(paragraphs: StyledText[], x: number, width: number): void {
    for (const paragraph of paragraphs) {
      const lineHeight = getLineHeight(paragraph.style);
      for (const text of this.wrapText(paragraph, width)) {
        this.reserveHeight(paragraph.style.fontSize);
        this.drawText({ ...paragraph, text }, { x, y: this.y });
        this.y += lineHeight;
      }
    }
  }

  drawLine(start: Point, end: Point, color: string = pdfColors.rule, width = RULE_WIDTH): void {
    this.pdf.setDrawColor(color).setLineWidth(width).line(start.x, start.y, end.x, end.y);
  }

  /** Draws a horizontal line from margin to margin. */
  drawRule(y: number, color?: string, width?: number): void {
    this.drawLine({ x: PAGE.left, y }, { x: PAGE.right, y }, color, width);
  }

  fillBox({ x, y, width, height }: Box, color: string): void {
    this.pdf.setFillColor(color).rect(x, y, width, height, 'F');
  }

  strokeBox({ x, y, width, height }: Box, color: string, lineWidth = RULE_WIDTH): void {
    this.pdf.setDrawColor(color).setLineWidth(lineWidth).rect(x, y, width, height, 'S');
  }

  private setFont({ fontStyle, fontSize }: PdfTextStyle): void {
    this.pdf.setFont(FONT_FAMILY, fontStyle).setFontSize(fontSize);
  }

  private sanitizeForFont(text: string): string {
    const { metadata } = this.pdf.getFont();
    return sanitizeText(text, codePoint => metadata.characterToGlyph(codePoint) !== 0);
  }
}
