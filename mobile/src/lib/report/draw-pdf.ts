import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import { COLOURS, PAGE, pageLabel, paginate, TYPE, type Report } from '@plot/domain/report';
import { Asset } from 'expo-asset';
import { jsPDF } from 'jspdf';
import { autoTable } from 'jspdf-autotable';
import type { OnProgress } from './outcome';

const FAMILY = 'DMSans';
const FONT_TIMEOUT_MS = 15_000;
const WORK_SLICE_MS = 25;
const DRAWING_SHARE = 0.9;

/** Gives undefined when the font lacks one of the report's characters, or the report is no longer wanted. */
export type DrawPdf = (
  report: Report,
  onProgress: OnProgress,
  isWanted: () => boolean,
) => Promise<ArrayBuffer | undefined>;

/** Each font's bytes, one to a character, as jsPDF takes them. */
type Fonts = Record<'normal' | 'bold', string>;

interface Pen {
  type: (typeof TYPE)[keyof typeof TYPE];
  colour: string;
  weight?: keyof Fonts;
  left?: number;
  right?: number;
  align?: 'right';
}

async function fetchFont(module: number): Promise<string> {
  const response = await fetch(Asset.fromModule(module).uri, {
    signal: AbortSignal.timeout(FONT_TIMEOUT_MS),
  });
  const font = Array.from(new Uint8Array(await response.arrayBuffer()), (byte) =>
    String.fromCharCode(byte),
  ).join('');
  if (!font.startsWith('\0\x01\0\0')) throw new Error('The answer is not a TrueType font');
  return font;
}

function newDocument(fonts: Fonts): jsPDF {
  const pdf = new jsPDF({ unit: 'pt', format: 'a4', compress: true, putOnlyUsedFonts: true });
  for (const [weight, bytes] of Object.entries(fonts)) {
    pdf.addFileToVFS(weight, bytes);
    pdf.addFont(weight, FAMILY, weight);
  }
  return pdf.setFont(FAMILY, 'normal');
}

/** jsPDF silently drops a character that the font lacks, and can't place an accent over its letter. */
function canDraw(pdf: jsPDF, report: Report): boolean {
  const font = pdf.getFont().metadata as { characterToGlyph(code: number): number };
  return [...new Set(JSON.stringify(report))].every(
    (character) => font.characterToGlyph(character.codePointAt(0) ?? 0) !== 0 && !/\p{M}/u.test(character),
  );
}

function wrap(pdf: jsPDF, text: string, pen: Pen): string[] {
  const { type, colour, weight = 'normal', left = 0, right = 0 } = pen;
  pdf.setFont(FAMILY, weight).setFontSize(type.size).setTextColor(colour);
  return pdf.splitTextToSize(text, PAGE.inner - left - right) as string[];
}

/** Writes wrapped text from `top` down, and returns where it ends. */
function write(pdf: jsPDF, text: string, top: number, pen: Pen): number {
  const { type, left = 0, align } = pen;
  const lines = wrap(pdf, text, pen);
  const x = PAGE.margin + (align ? PAGE.inner : left);
  pdf.text(lines, x, top + type.line / 2, {
    baseline: 'middle',
    lineHeightFactor: type.line / type.size,
    align,
  });
  return top + lines.length * type.line;
}

function drawHeading(pdf: jsPDF, { overline, title, details }: Report): number {
  const { margin, bannerPadding: padding, gap } = PAGE;
  const titlePen: Pen = {
    type: TYPE.title,
    colour: COLOURS.paper,
    weight: 'bold',
    left: padding,
    right: padding,
  };
  const height = 2 * padding + TYPE.small.line + wrap(pdf, title, titlePen).length * TYPE.title.line;
  pdf.setFillColor(COLOURS.night).roundedRect(margin, margin, PAGE.inner, height, 10, 10, 'F');
  const titleTop = write(pdf, overline, margin + padding, {
    ...titlePen,
    type: TYPE.small,
    colour: COLOURS.gold,
  });
  let top = write(pdf, title, titleTop, titlePen) + padding + gap;
  for (const { label, value } of details) {
    write(pdf, label, top, { type: TYPE.body, colour: COLOURS.quiet });
    top = write(pdf, value, top, { type: TYPE.body, colour: COLOURS.ink, left: PAGE.labelWidth });
  }
  return top + gap;
}

function drawTable(pdf: jsPDF, { columns }: Report, rows: string[][], top: number): void {
  const { across, down } = PAGE.cellPadding;
  const leading = TYPE.body.line - TYPE.body.size * pdf.getLineHeightFactor();
  autoTable(pdf, {
    head: [columns.map(({ label, align }) => ({ content: label, styles: { halign: align } }))],
    body: rows,
    startY: top,
    tableWidth: PAGE.inner,
    theme: 'plain',
    rowPageBreak: 'avoid',
    margin: { top: PAGE.margin, horizontal: PAGE.margin, bottom: PAGE.height - PAGE.footerTop },
    styles: {
      font: FAMILY,
      fontSize: TYPE.body.size,
      textColor: COLOURS.ink,
      cellPadding: { horizontal: across, vertical: down + leading / 2 + 0.4 },
    },
    headStyles: { fillColor: COLOURS.wash, textColor: COLOURS.brand },
    bodyStyles: { lineColor: COLOURS.line, lineWidth: { bottom: 0.75 } },
    columnStyles: Object.fromEntries(
      columns.map(({ share, align }, at) => [at, { cellWidth: share * PAGE.inner, halign: align }]),
    ),
  });
}

function drawFooter(pdf: jsPDF, { total, footnote }: Report, label: string): void {
  const { margin, footerTop } = PAGE;
  const quiet: Pen = { type: TYPE.small, colour: COLOURS.quiet };
  pdf
    .setDrawColor(COLOURS.night)
    .setLineWidth(0.75)
    .line(margin, footerTop, margin + PAGE.inner, footerTop);
  const below = write(pdf, total, footerTop + 4, { type: TYPE.body, colour: COLOURS.ink, weight: 'bold' });
  write(pdf, label, footerTop + 4, { ...quiet, align: 'right' });
  write(pdf, footnote, below, quiet);
}

/** Lets the page repaint. A timer would do, but a tab in the background gets one a second. */
function breathe(): Promise<unknown> {
  const { port1, port2 } = new MessageChannel();
  return new Promise((resolve) => {
    port1.onmessage = resolve;
    port2.postMessage(null);
  }).finally(() => port1.close());
}

/** Fetches the fonts, and returns the function that draws reports with them. */
export async function loadPdfDrawing(): Promise<DrawPdf> {
  const [normal, bold] = await Promise.all([fetchFont(DMSans_400Regular), fetchFont(DMSans_700Bold)]);
  return async (report, onProgress, isWanted) => {
    const pdf = newDocument({ normal, bold });
    if (!canDraw(pdf, report)) return undefined;
    pdf.setProperties({ title: report.fileName });
    const pages = paginate(report);
    let restedAt = performance.now();
    for (const [at, { warnings, rows }] of pages.entries()) {
      if (at > 0) pdf.addPage();
      let top: number = at === 0 ? drawHeading(pdf, report) : PAGE.margin;
      for (const warning of warnings)
        top = write(pdf, warning, top, { type: TYPE.body, colour: COLOURS.warning }) + PAGE.gap;
      if (rows.length > 0) drawTable(pdf, report, rows, top);
      if (performance.now() - restedAt < WORK_SLICE_MS) continue;
      onProgress((DRAWING_SHARE * (at + 1)) / pages.length);
      await breathe();
      if (!isWanted()) return undefined;
      restedAt = performance.now();
    }
    const count = pdf.getNumberOfPages();
    for (let page = 1; page <= count; page += 1)
      drawFooter(pdf.setPage(page), report, pageLabel(page, count));
    return pdf.output('arraybuffer');
  };
}
