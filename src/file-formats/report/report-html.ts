import type { ReportItem, ReportSection } from '@/domain/checkup/report-sections';
import type { ReportText } from '@/domain/checkup/report-text';

/** Every cell is one line high, which bounds the height of the page. */
const STYLE_SHEET = `
@page { margin: 0; }
body { margin: 0; padding: 32px 40px 0; font: 11px/15px -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif; color: #2a2333; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
header { display: flex; align-items: flex-end; justify-content: space-between; gap: 24px; margin-bottom: 14px; }
header div:first-child { min-width: 0; }
header div:last-child { text-align: right; }
h1 { margin: 0; font: 26px/32px Georgia, serif; }
h2 { margin: 14px 0 3px; font: 15px/19px Georgia, serif; color: #4b3a66; }
p { margin: 0; color: #675e70; }
table { width: 100%; table-layout: fixed; border-collapse: collapse; font-variant-numeric: tabular-nums; }
th, td { padding: 2px 6px; border-bottom: 1px solid #e7ddd0; text-align: left; }
h1, header p, th, td { overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }
.days thead th { padding-block: 4px; background: #f2eadf; }
.days td, .days thead th + th { text-align: right; }
.items td:nth-child(1) { width: 18%; }
.items td:nth-child(2) { font-weight: 600; }
.items td:nth-child(3) { color: #675e70; }
.legend { margin-top: 6px; font-size: 9.5px; line-height: 13px; }
`;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function createElement(tagName: string, text: string): string {
  return `<${tagName}>${escapeHtml(text)}</${tagName}>`;
}

function createDayTable({ dayLabels, feedingColumns, diaperAndSleepColumns }: ReportText): string {
  const columns = [...feedingColumns, ...diaperAndSleepColumns];
  const headerCells = columns.map(({ title }) => createElement('th', title)).join('');
  const rows = dayLabels.map((label, dayIndex) => {
    const dayCells = columns.map(({ cells }) => createElement('td', cells[dayIndex] ?? ''));
    return `<tr>${createElement('th', label)}${dayCells.join('')}</tr>`;
  });
  return `<table class="days"><thead><tr><th style="width: 15%">Day</th>${headerCells}</tr></thead><tbody>${rows.join('')}</tbody></table>`;
}

function createItemRow({ time, value, detail, note }: ReportItem): string {
  const remarks = [detail, note].filter((text) => text !== null).join(' · ');
  return `<tr>${[time, value, remarks].map((text) => createElement('td', text)).join('')}</tr>`;
}

function createSection({ title, items, remark }: ReportSection): string {
  const table = `<table class="items">${items.map(createItemRow).join('')}</table>`;
  return `${createElement('h2', title)}${table}${remark === null ? '' : createElement('p', remark)}`;
}

/** Returns a self-contained page that prints on one sheet of A4 or Letter paper. */
export function createReportHtml(text: ReportText): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
${createElement('title', `Checkup report for ${text.childName}`)}
<style>${STYLE_SHEET}</style>
</head>
<body>
<header>
<div>${createElement('h1', text.childName)}${createElement('p', text.birthText)}</div>
<div><strong>Checkup report</strong>${createElement('p', text.periodText)}</div>
</header>
${createDayTable(text)}
<p class="legend">${escapeHtml(text.legend)} Logged by the family; not from a medical device.</p>
${text.sections.map(createSection).join('\n')}
</body>
</html>`;
}
