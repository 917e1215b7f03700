import { finished } from 'node:stream/promises';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { constants } from 'node:zlib';

import WorkbookWriter from 'exceljs/lib/stream/xlsx/workbook-writer.js';

import { DAYS_PER_PAGE, HEADER_FILL } from './look.js';
import { wholeSites } from './siteTables.js';
import { addRow, headerColumnOf, PAGE_SETUP } from './xlsxCells.js';
import { createSignedSheets } from './xlsxSigned.js';

const UPRIGHT_DATE_HEIGHT = 42;

function addSheet(workbook, { name, columns, frozen = 0 }) {
  const days = columns.filter(({ isDay }) => isDay);
  const sheet = workbook.addWorksheet(name, {
    views: [{ state: 'frozen', xSplit: frozen, ySplit: 1 }],
    pageSetup: {
      ...PAGE_SETUP,
      fitToWidth: Math.max(1, Math.ceil(days.length / DAYS_PER_PAGE)),
      printTitlesRow: '1:1',
      ...(days.length > DAYS_PER_PAGE && { printTitlesColumn: 'A:B' }),
    },
  });
  sheet.columns = columns.map(({ width }) => ({ width }));
  addRow(sheet, columns.map(headerColumnOf), {
    kind: 'header',
    height: days.length > 0 ? UPRIGHT_DATE_HEIGHT : undefined,
    cells: columns.map(({ title }) => title),
    fills: columns.map(() => HEADER_FILL),
  });
  return sheet;
}

function addLegend(workbook, legend) {
  const columns = [{ title: 'colour', type: 'text', width: 20 }];
  const sheet = addSheet(workbook, { name: 'Legend', columns });
  for (const { title, color } of legend) addRow(sheet, columns, { cells: [title], fills: [color] });
}

/** A sheet for each table, with its headers in row 1, or else one for each client to sign. */
export async function write(parts, output, heading) {
  const { title, legend } = heading;
  const workbook = new WorkbookWriter({
    stream: output,
    useStyles: true,
    useSharedStrings: true,
    zip: { zlib: { level: constants.Z_BEST_SPEED } },
    creator: 'Team Attendance',
  });
  workbook.title = title;

  async function fill() {
    const addSigned = createSignedSheets(workbook, heading);
    let [sheet, mainTable] = [];
    for await (const { table, rows, sheet: sites } of wholeSites(parts)) {
      mainTable ??= table;
      if (sites) sheet = addSigned(sites);
      if (!table.isSigned && sheet?.name !== table.name) {
        sheet?.commit();
        sheet = addSheet(workbook, table);
      }
      if (!sites) for (const row of rows) addRow(sheet, table.columns, row);
      // exceljs has no back pressure, so this is when its compressor catches up.
      await nextTurn();
    }
    if (!sheet) addSheet(workbook, mainTable);
    if (legend) addLegend(workbook, legend);
    await workbook.commit();
  }
  await Promise.all([fill(), finished(output)]);
}
