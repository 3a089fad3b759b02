import { PAGE, reportHtml, type Report } from '@plot/domain/report';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { abandonReports, beginReport, PDF_TYPE, type OnProgress, type Outcome } from './outcome';

export type { Outcome };

// Android's code, then iOS's.
const PICKER_CANCELLED = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

/** Where expo-print writes on both platforms. Reports stay inside it, so that one deletion removes them all. */
function printFolder(): Directory {
  return new Directory(Paths.cache, 'Print');
}

function discard(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

async function print(report: Report, onProgress: OnProgress): Promise<File> {
  const html = reportHtml(report);
  // The system reports no progress of its own.
  onProgress(0.2);
  // Without `textZoom`, Android applies the phone's text size, and rows would overrun their pages.
  const { uri } = await printToFileAsync({ html, width: PAGE.width, height: PAGE.height, textZoom: 100 });
  onProgress(1);
  return new File(uri);
}

async function pickFolder(): Promise<Directory | undefined> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (PICKER_CANCELLED.includes((error as { code?: string }).code ?? '')) return undefined;
    throw error;
  }
}

/** Phones have nothing to load ahead. */
export async function prepareReports(): Promise<void> {}

/** Saves the report in a folder that the user picks. */
export async function saveReport(report: Report, onProgress: OnProgress): Promise<Outcome> {
  const isWanted = beginReport();
  const folder = await pickFolder();
  if (!folder) return 'cancelled';
  const printed = await print(report, onProgress);
  let saved: File | undefined;
  try {
    if (!isWanted()) return 'cancelled';
    const bytes = printed.bytesSync();
    saved = folder.createFile(report.fileName, PDF_TYPE);
    saved.write(bytes);
    return 'saved';
  } catch (error) {
    if (saved) discard(saved);
    throw error;
  } finally {
    discard(printed);
  }
}

/**
 * Opens the share sheet, which doesn't say whether the user went through with it. The file stays until
 * sign-out, since the receiving app may read it later.
 */
export async function shareReport(report: Report, onProgress: OnProgress): Promise<Outcome> {
  const isWanted = beginReport();
  const printed = await print(report, onProgress);
  if (!isWanted()) {
    discard(printed);
    return 'cancelled';
  }
  const named = new File(printFolder(), report.fileName);
  printed.moveSync(named, { overwrite: true });
  await shareAsync(named.uri, { mimeType: PDF_TYPE, UTI: 'com.adobe.pdf', dialogTitle: report.title });
  return 'shared';
}

export async function removeReportFiles(): Promise<void> {
  abandonReports();
  discard(printFolder());
}
