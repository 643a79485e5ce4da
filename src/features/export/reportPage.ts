import { PALETTES } from '@/shared/ui/theme';

export interface ReportSection {
  title: string;
  /** Without one, the rows are pairs of a label and a value. */
  head?: string[];
  rows: string[][];
  note?: string;
}

const { primary, text, muted, border, inset } = PALETTES.light;

const STYLE = `
@page { size: A4; margin: 14mm; }
body { margin: 0; font: 9pt/1.35 system-ui, sans-serif; color: ${text}; }
h1 { margin: 0; font-size: 18pt; color: ${primary}; overflow-wrap: anywhere; }
h2 { margin: 16pt 0 4pt; font-size: 11pt; color: ${primary}; break-after: avoid; }
p { margin: 2pt 0 4pt; color: ${muted}; break-after: avoid; }
table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums; }
thead { display: table-header-group; }
tr { break-inside: avoid; page-break-inside: avoid; }
tbody tr:nth-child(even) { background: ${inset}; }
th, td { padding: 2.5pt 5pt; text-align: right; border-bottom: 0.5pt solid ${border}; }
th { color: ${primary}; border-bottom: 1pt solid ${primary}; }
th:first-child, td:first-child { text-align: left; }`;

const escape = (content: string) =>
  content.replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);
const element = (tag: string, content: string) => `<${tag}>${escape(content)}</${tag}>`;
const tableRow = (tag: string, cells: string[]) =>
  `<tr>${cells.map((cell) => element(tag, cell)).join('')}</tr>`;

function sectionHtml({ title, head, rows, note }: ReportSection): string {
  if (rows.length === 0) return '';
  return `${element('h2', title)}${note ? element('p', note) : ''}
<table>${head ? `<thead>${tableRow('th', head)}</thead>` : ''}
<tbody>${rows.map((cells) => tableRow('td', cells)).join('\n')}</tbody></table>`;
}

/** A page to print. Everything given to it stays text. */
export function reportPage(
  language: string,
  title: string,
  subtitle: string,
  sections: ReportSection[],
): string {
  return `<!DOCTYPE html>
<html lang="${language}"><head><meta charset="utf-8">${element('title', title)}<style>${STYLE}</style></head>
<body>${element('h1', title)}${element('p', subtitle)}${sections.map(sectionHtml).join('\n')}</body></html>`;
}
