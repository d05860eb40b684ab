import { i18n } from '../../../../i18n';
import { pdfColors } from '../../../../theme/pdfColors';
import type { PdfBlock, PdfCanvas, StyledText } from '../PdfCanvas';
import { BLOCK_GAP, CONTENT_WIDTH, PAGE, TEXT_STYLES, type PdfTextStyle } from '../pdfStyles';

export interface PdfSection {
  title: string;
  blocks: PdfBlock[];
}

const HEADING = { indent: 24, spaceAbove: 16, spaceBelow: 4 };
const BADGE = { height: 19, padding: 8 };
const NOTICE_PADDING = 10;
const BULLET_INDENT = 12;
/** The space above a text block. It equals a table cell's, so both align under a heading. */
const TEXT_INSET = 5;

function createTextBlock(paragraph: StyledText, spaceBelow: number, indent = 0): PdfBlock {
  const width = CONTENT_WIDTH - indent;
  return {
    measureHeight: canvas => TEXT_INSET + canvas.measureTextColumn([paragraph], width) + spaceBelow,
    drawContent(canvas) {
      canvas.y += TEXT_INSET;
      canvas.drawTextColumn([paragraph], PAGE.left + indent, width);
      canvas.y += spaceBelow;
    },
  };
}

/** Sets the next row apart from the table above it. */
export const SEPARATOR: PdfBlock = {
  isKeptWithNext: true,
  measureHeight: () => BLOCK_GAP,
  drawContent(canvas) {
    canvas.y += BLOCK_GAP;
    canvas.drawRule(canvas.y);
  },
};

export function createParagraph(text: string, style: PdfTextStyle = TEXT_STYLES.body): PdfBlock {
  return createTextBlock({ text, style }, 0);
}

/** A line that introduces the next block and stays on its page. */
export function createCaption(text: string, style: PdfTextStyle = TEXT_STYLES.caption): PdfBlock {
  return { ...createTextBlock({ text, style }, TEXT_INSET), isKeptWithNext: true };
}

export function createBulletList(items: string[]): PdfBlock[] {
  return items.map(text => {
    const style = TEXT_STYLES.body;
    const { measureHeight, drawContent } = createTextBlock({ text, style }, 0, BULLET_INDENT);
    return {
      measureHeight,
      drawContent(canvas) {
        canvas.drawText({ text: '•', style }, { x: PAGE.left + 1, y: canvas.y + TEXT_INSET });
        return drawContent(canvas);
      },
    };
  });
}

function createHeading(sectionNumber: number, text: string): PdfBlock {
  const { indent, spaceAbove, spaceBelow } = HEADING;
  const style = TEXT_STYLES.heading;
  const width = CONTENT_WIDTH - indent;
  return {
    isKeptWithNext: true,
    measureHeight: canvas =>
      spaceAbove + canvas.measureTextColumn([{ text, style }], width) + spaceBelow,
    drawContent(canvas) {
      canvas.y += canvas.y > PAGE.top ? spaceAbove : 0;
      canvas.drawText(
        { text: `${sectionNumber}.`, style: { ...style, textColor: pdfColors.brand } },
        { x: PAGE.left, y: canvas.y },
      );
      canvas.drawTextColumn([{ text, style }], PAGE.left + indent, width);
      canvas.y += spaceBelow;
      canvas.drawRule(canvas.y - 0.5, pdfColors.text, 0.9);
    },
  };
}

/** A section without blocks says that nothing was recorded. */
export function createNumberedSections(sections: PdfSection[]): PdfBlock[] {
  const emptyBlocks = [createParagraph(i18n.t('pdf:emptySection'), TEXT_STYLES.secondary)];
  return sections.flatMap(({ title, blocks }, index) => [
    createHeading(index + 1, title),
    ...(blocks.length > 0 ? blocks : emptyBlocks),
  ]);
}

/** Draws `status` in an outline at the right margin, and returns the outline's width. */
function drawStatusBadge(canvas: PdfCanvas, status: string): number {
  const label = { text: status.toUpperCase(), style: TEXT_STYLES.strong };
  const width = canvas.measureTextWidth(label) + 2 * BADGE.padding;
  const box = { x: PAGE.right - width, y: canvas.y + 5, width, height: BADGE.height };
  canvas.strokeBox(box, pdfColors.text, 1);
  canvas.drawText(label, { x: box.x + BADGE.padding, y: box.y + 3.3 });
  return width;
}

/** Opens a part. */
export function createTitleBlock(title: string, subtitle: string, status?: string): PdfBlock {
  return {
    measureHeight: () => 0,
    drawContent(canvas) {
      const badgeWidth = status ? drawStatusBadge(canvas, status) + BLOCK_GAP : 0;
      const titleText = { text: title, style: TEXT_STYLES.title };
      canvas.drawTextColumn([titleText], PAGE.left, CONTENT_WIDTH - badgeWidth);
      const subtitleText = { text: subtitle, style: TEXT_STYLES.subtitle };
      canvas.drawTextColumn([subtitleText], PAGE.left, CONTENT_WIDTH);
      canvas.y += BLOCK_GAP;
    },
  };
}

/** A framed warning that a reader must not miss. */
export function createWarning(title: string, message: string): PdfBlock {
  const paragraphs = [
    { text: title, style: TEXT_STYLES.alert },
    { text: message, style: TEXT_STYLES.body },
  ];
  const textWidth = CONTENT_WIDTH - 2 * NOTICE_PADDING;
  const measureHeight = (canvas: PdfCanvas): number =>
    canvas.measureTextColumn(paragraphs, textWidth) + 2 * NOTICE_PADDING;
  return {
    measureHeight,
    drawContent(canvas) {
      const box = {
        x: PAGE.left,
        y: canvas.y,
        width: CONTENT_WIDTH,
        height: measureHeight(canvas),
      };
      canvas.fillBox(box, pdfColors.alertFill);
      canvas.strokeBox(box, pdfColors.alert, 1.5);
      canvas.y += NOTICE_PADDING;
      canvas.drawTextColumn(paragraphs, PAGE.left + NOTICE_PADDING, textWidth);
      canvas.y += NOTICE_PADDING + BLOCK_GAP;
    },
  };
}
