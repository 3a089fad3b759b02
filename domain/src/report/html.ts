import { pageLabel, type Report } from './model';
import { COLOURS, PAGE, paginate, TYPE, type ReportPage } from './pages';

function escaped(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

const font = ({ size, line }: { size: number; line: number }): string =>
  `font-size:${size}pt;line-height:${line}pt`;

// The margins are the page's own padding, because iOS takes them as an option and Android from @page. The
// fixed width makes WebKit, which prints at another scale, shrink a page to the paper. A page has a least
// height and no greatest, so that text wider than was reckoned runs on and is never cut off.
const STYLE = `
@page{size:A4;margin:0}
*{box-sizing:border-box;margin:0;-webkit-print-color-adjust:exact;print-color-adjust:exact}
html{-webkit-text-size-adjust:none;text-size-adjust:none}
body{width:${PAGE.width}pt;color:${COLOURS.ink};font-family:"DM Sans",-apple-system,Roboto,Arial,sans-serif;${font(TYPE.body)};overflow-wrap:break-word}
section{padding:${PAGE.margin}pt ${PAGE.margin}pt 0}
section+section{page-break-before:always}
main{min-height:${PAGE.footerTop - PAGE.margin}pt}
header{padding:${PAGE.bannerPadding}pt;border-radius:10pt;background:${COLOURS.night};color:${COLOURS.paper}}
header p{${font(TYPE.small)};font-weight:700;color:${COLOURS.gold}}
h1{${font(TYPE.title)}}
dl{margin:${PAGE.gap}pt 0}
dt{float:left;color:${COLOURS.quiet}}
dd{margin-left:${PAGE.labelWidth}pt}
main>p{margin-bottom:${PAGE.gap}pt;color:${COLOURS.warning}}
table{width:100%;table-layout:fixed;border-spacing:0}
tr{page-break-inside:avoid}
th,td{padding:${PAGE.cellPadding.down}pt ${PAGE.cellPadding.across}pt;text-align:left;vertical-align:top}
th{background:${COLOURS.wash};color:${COLOURS.brand}}
td{border-bottom:.75pt solid ${COLOURS.line}}
.right{text-align:right}
footer{padding-top:4pt;border-top:.75pt solid ${COLOURS.night};${font(TYPE.small)};color:${COLOURS.quiet}}
footer b{${font(TYPE.body)};color:${COLOURS.ink}}
footer span{float:right}`;

function heading({ overline, title, details }: Report): string {
  const items = details.map(({ label, value }) => `<dt>${escaped(label)}</dt><dd>${escaped(value)}</dd>`);
  return `<header><p>${escaped(overline)}</p><h1>${escaped(title)}</h1></header><dl>${items.join('')}</dl>`;
}

function table({ columns }: Report, { rows }: ReportPage): string {
  if (rows.length === 0) return '';
  const aligned = columns.map(({ align }) => (align === 'right' ? ' class="right"' : ''));
  const head = columns.map(
    ({ label, share }, at) =>
      `<th${aligned[at]} style="width:${(share * 100).toFixed(2)}%">${escaped(label)}</th>`,
  );
  const body = rows.map(
    (cells) => `<tr>${cells.map((cell, at) => `<td${aligned[at]}>${escaped(cell)}</td>`).join('')}</tr>`,
  );
  return `<table><thead><tr>${head.join('')}</tr></thead><tbody>${body.join('')}</tbody></table>`;
}

/** The report as a self-contained A4 document, with no script and nothing to fetch. */
export function reportHtml(report: Report): string {
  const sections = paginate(report).map((page, at, pages) => {
    const warnings = page.warnings.map((warning) => `<p>${escaped(warning)}</p>`).join('');
    const footer = `<b>${escaped(report.total)}</b><span>${pageLabel(at + 1, pages.length)}</span><p>${escaped(report.footnote)}</p>`;
    return `<section><main>${at === 0 ? heading(report) : ''}${warnings}${table(report, page)}</main><footer>${footer}</footer></section>`;
  });
  // A browser's print dialog offers the title as the file's name.
  const title = escaped(report.fileName.replace(/\.pdf$/, ''));
  return `<!doctype html><html lang="en"><head><meta charset="utf-8"><title>${title}</title><style>${STYLE}</style></head><body>${sections.join('\n')}</body></html>`;
}
