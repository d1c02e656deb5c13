import { zipFile } from './importing';

const OFFICE = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const STYLES = '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>';

const escaped = (text: string) => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');

function relations(links: [type: string, target: string][]) {
  const items = links.map(
    ([type, target], index) =>
      `<Relationship Id="r${index}" Type="${OFFICE}/${type}" Target="${escaped(target)}"/>`,
  );
  return `<Relationships>${items.join('')}</Relationships>`;
}

function cellXml(cell, at: string) {
  if (typeof cell === 'number') return `<c r="${at}"><v>${cell}</v></c>`;
  if (typeof cell === 'boolean') return `<c r="${at}" t="b"><v>${Number(cell)}</v></c>`;
  if (cell.date) return `<c r="${at}" s="1"><v>${cell.date}</v></c>`;
  if (cell.formula)
    return `<c r="${at}" t="str"><f>${escaped(cell.formula)}</f><v>${cell.text}</v></c>`;
  return `<c r="${cell.at ?? at}" t="inlineStr"><is><t>${escaped(cell.text)}</t></is></c>`;
}

function sheetParts(rows, index: number) {
  const links = [];
  const rowsXml = rows.map((cells, row) => {
    const cellsXml = cells.map((given, column) => {
      const cell = typeof given === 'string' ? { text: given } : given;
      const at = `${String.fromCharCode(65 + column)}${row + 1}`;
      if (cell.link) links.push({ at, link: cell.link });
      return cellXml(cell, at);
    });
    return `<row r="${row + 1}">${cellsXml.join('')}</row>`;
  });
  const linksXml = links.map(({ at }, id) => `<hyperlink ref="${at}" r:id="r${id}"/>`).join('');
  return {
    [`xl/worksheets/sheet${index}.xml`]: `<worksheet xmlns:r="${OFFICE}"><sheetData>${rowsXml.join('')}</sheetData><hyperlinks>${linksXml}</hyperlinks></worksheet>`,
    [`xl/worksheets/_rels/sheet${index}.xml.rels`]: relations(
      links.map(({ link }) => ['hyperlink', link]),
    ),
  };
}

/** A cell is a string, a number, a boolean, `{date: serial}`, `{text, link}` or `{text, formula}`. */
export function workbookFile(sheets: Record<string, unknown[][]>) {
  const names = Object.keys(sheets);
  const sheetsXml = names.map(
    (name, id) => `<sheet name="${name}" sheetId="${id + 1}" r:id="r${id}"/>`,
  );
  return zipFile(
    Object.assign(
      {
        'xl/workbook.xml': `<workbook xmlns:r="${OFFICE}"><sheets>${sheetsXml.join('')}</sheets></workbook>`,
        'xl/_rels/workbook.xml.rels': relations([
          ...names.map((_, id) => ['worksheet', `worksheets/sheet${id}.xml`]),
          ['styles', 'styles.xml'],
        ]),
        'xl/styles.xml': STYLES,
      },
      ...Object.values(sheets).map(sheetParts),
    ),
    'jobs.xlsx',
  );
}
