import { reportHtml, type Report } from '@plot/domain/report';
import type { DrawPdf } from './draw-pdf';
import { abandonReports, beginReport, PDF_TYPE, type OnProgress, type Outcome } from './outcome';

export type { Outcome };

// A browser reads a download's address some time after the click.
const DOWNLOAD_LIFE_MS = 60_000;

let loading: Promise<DrawPdf | undefined> | undefined;
const downloads = new Set<string>();
let printFrame: HTMLIFrameElement | undefined;

/** Undefined when the library or its fonts can't be fetched. The next call tries again. */
function loadDrawing(): Promise<DrawPdf | undefined> {
  loading ??= import('./draw-pdf')
    .then(({ loadPdfDrawing }) => loadPdfDrawing())
    .catch(() => (loading = undefined));
  return loading;
}

function release(url: string): void {
  URL.revokeObjectURL(url);
  downloads.delete(url);
}

function download(file: File): Outcome {
  const url = URL.createObjectURL(file);
  downloads.add(url);
  Object.assign(document.createElement('a'), { href: url, download: file.name }).click();
  setTimeout(() => release(url), DOWNLOAD_LIFE_MS);
  return 'saved';
}

async function share(file: File): Promise<Outcome> {
  if (!navigator.canShare?.({ files: [file] })) return download(file);
  try {
    await navigator.share({ files: [file] });
    return 'shared';
  } catch (error) {
    // A long report can outlast the tap that allowed sharing.
    return (error as Error).name === 'AbortError' ? 'cancelled' : download(file);
  }
}

function removePrintFrame(): void {
  printFrame?.remove();
  printFrame = undefined;
}

/** The frame stays until the next report or sign-out: phone browsers read it after `print` has returned. */
function openPrintDialog(report: Report): Promise<Outcome> {
  removePrintFrame();
  const frame = (printFrame = document.createElement('iframe'));
  Object.assign(frame, { title: report.title, tabIndex: -1, ariaHidden: 'true', srcdoc: reportHtml(report) });
  Object.assign(frame.style, { position: 'fixed', width: '0', height: '0', border: '0' });
  return new Promise((resolve) => {
    frame.onload = () => {
      frame.contentWindow?.print();
      resolve('printed');
    };
    document.body.append(frame);
  });
}

async function deliver(
  report: Report,
  onProgress: OnProgress,
  handOver: (file: File) => Outcome | Promise<Outcome>,
): Promise<Outcome> {
  const isWanted = beginReport();
  const draw = await loadDrawing();
  const bytes = await draw?.(report, onProgress, isWanted);
  if (!isWanted()) return 'cancelled';
  onProgress(1);
  return bytes ? handOver(new File([bytes], report.fileName, { type: PDF_TYPE })) : openPrintDialog(report);
}

/** Loads the PDF library and its fonts, so that a report can be made after the signal is lost. Never rejects. */
export async function prepareReports(): Promise<void> {
  await loadDrawing();
}

export function saveReport(report: Report, onProgress: OnProgress): Promise<Outcome> {
  return deliver(report, onProgress, download);
}

export function shareReport(report: Report, onProgress: OnProgress): Promise<Outcome> {
  return deliver(report, onProgress, share);
}

export async function removeReportFiles(): Promise<void> {
  abandonReports();
  downloads.forEach(release);
  removePrintFrame();
}
