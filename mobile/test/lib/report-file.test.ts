import { buildReport, reportHtml } from '@plot/domain/report';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { removeReportFiles, saveReport, shareReport } from '@/lib/report/report-file';
import { filesIn, print } from '../support/files';

const report = buildReport({
  ventureName: 'Lakeview',
  rows: [{ plot: { plotNumber: 'A-2', facing: 'E', areaSqYd: 202, price: 2_424_000 }, sectorName: 'A' }],
  ventureNames: new Map(),
  filters: { facings: [] },
  missingVentures: [],
  generatedAt: 0,
  asOf: 0,
  associateCode: null,
  withPrices: true,
});

const picked = new Directory(Paths.document, 'picked');
const pickDirectory = jest.spyOn(Directory, 'pickDirectoryAsync');
const ignore = () => {};

beforeEach(async () => {
  jest.clearAllMocks();
  await removeReportFiles();
  if (picked.exists) picked.delete();
  picked.create();
  pickDirectory.mockResolvedValue(picked);
  printToFileAsync.mockImplementation(print);
});

test('saving puts an A4 report in the picked folder, and keeps no copy', async () => {
  const onProgress = jest.fn();
  expect(await saveReport(report, onProgress)).toBe('saved');
  expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ width: 595, height: 842 }));
  expect(filesIn(picked).map((file) => [file.name, file.textSync()])).toEqual([
    [report.fileName, reportHtml(report)],
  ]);
  expect(filesIn(Paths.cache)).toEqual([]);
  expect(onProgress).toHaveBeenLastCalledWith(1);
});

test.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])('%s makes no file', async (code) => {
  pickDirectory.mockRejectedValue(Object.assign(new Error('Cancelled'), { code }));
  expect(await saveReport(report, ignore)).toBe('cancelled');
  expect(printToFileAsync).not.toHaveBeenCalled();
});

test('a picker that fails is not taken for a cancel', async () => {
  pickDirectory.mockRejectedValue(new Error('No picker'));
  await expect(saveReport(report, ignore)).rejects.toThrow('No picker');
});

test('a failed write is reported, and leaves no file anywhere', async () => {
  printToFileAsync.mockImplementation(async (options) => {
    const printed = await print(options);
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
      throw new Error('No space left');
    });
    return printed;
  });
  await expect(saveReport(report, ignore)).rejects.toThrow('No space left');
  expect([...filesIn(picked), ...filesIn(Paths.cache)]).toEqual([]);
});

test('sharing hands over a named PDF, which stays until sign-out', async () => {
  await shareReport(report, ignore);
  expect(await shareReport(report, ignore)).toBe('shared');
  const [uri, options] = shareAsync.mock.lastCall;
  expect([new File(uri).name, new File(uri).textSync()]).toEqual([report.fileName, reportHtml(report)]);
  expect(options).toMatchObject({ mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  await removeReportFiles();
  expect(filesIn(Paths.cache)).toEqual([]);
});

test.each([saveReport, shareReport])(
  'a report still printing at sign-out is thrown away (%p)',
  async (make) => {
    printToFileAsync.mockImplementation(async (options) => {
      await removeReportFiles();
      return print(options);
    });
    expect(await make(report, ignore)).toBe('cancelled');
    expect([...filesIn(picked), ...filesIn(Paths.cache)]).toEqual([]);
    expect(shareAsync).not.toHaveBeenCalled();
  },
);
