import { pdfColors } from '../../../theme/pdfColors';

/** US Letter, in points. `top` and `bottom` bound the content between the header and the footer. */
export const PAGE = { width: 612, height: 792, left: 54, right: 558, top: 78, bottom: 724 };
export const CONTENT_WIDTH = PAGE.right - PAGE.left;
export const BLOCK_GAP = 12;
export const RULE_WIDTH = 0.5;

export const FONT_FAMILY = 'IBMPlexSans';
export const LINE_HEIGHT_FACTOR = 1.35;

export interface PdfTextStyle {
  fontSize: number;
  fontStyle: 'normal' | 'bold';
  textColor: string;
}

export const TEXT_STYLES = {
  title: { fontSize: 21, fontStyle: 'bold', textColor: pdfColors.text },
  subtitle: { fontSize: 10.5, fontStyle: 'normal', textColor: pdfColors.textSecondary },
  heading: { fontSize: 12, fontStyle: 'bold', textColor: pdfColors.text },
  body: { fontSize: 9.5, fontStyle: 'normal', textColor: pdfColors.text },
  strong: { fontSize: 9.5, fontStyle: 'bold', textColor: pdfColors.text },
  secondary: { fontSize: 9.5, fontStyle: 'normal', textColor: pdfColors.textSecondary },
  alert: { fontSize: 9.5, fontStyle: 'bold', textColor: pdfColors.alert },
  caption: { fontSize: 8, fontStyle: 'normal', textColor: pdfColors.textSecondary },
  captionStrong: { fontSize: 8, fontStyle: 'bold', textColor: pdfColors.text },
} satisfies Record<string, PdfTextStyle>;

export function getLineHeight({ fontSize }: PdfTextStyle): number {
  return fontSize * LINE_HEIGHT_FACTOR;
}
