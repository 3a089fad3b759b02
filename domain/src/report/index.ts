export { reportHtml } from './html';
export { buildReport, pageLabel, type Report, type ReportColumn, type ReportInput } from './model';
export { COLOURS, PAGE, paginate, TYPE, type ReportPage } from './pages';
