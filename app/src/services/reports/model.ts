// The one model that a report's preview, PDF and workbook all render.
import type { StatusTone } from '../../theme';
import { BLANK_TEXT } from '../../utils';
import type { Schemas } from '../api/types';
import type { PrintContext } from '../print';

export type Table = Schemas['ReportTable'];
export type ColumnType = Schemas['ColumnType'];
/** A percentage is from 0 to 100 and a date is an ISO string. Any column may hold text. */
export type Cell = Table['rows'][number][number];

export interface Figure {
  label: string;
  value: string;
  tone?: StatusTone;
  /** From 0 to 1. */
  progress?: number;
}

export interface Report {
  title: string;
  subtitle: string;
  /** The ISO date for the letterhead. The default is today. */
  date?: string;
  /** Says what the figures count, or what the report leaves out. */
  note?: string;
  fields?: { label: string; value: string }[];
  /** The first is the headline. */
  figures: Figure[];
  /** The headline's values over time, oldest first. Only the preview draws it. */
  trend?: { label: string; value: number | null }[];
  tables: Table[];
}

export interface Column<Row> {
  title: string;
  type?: ColumnType;
  getCell: (row: Row) => Cell;
  total?: Cell;
}

const ISO_DATE = /^\d{4}-\d{2}-\d{2}$/;

/** The table has a totals row if any of `columns` has a `total`. */
export function createTable<Row>(title: string, columns: Column<Row>[], rows: Row[]): Table {
  const hasTotals = rows.length > 0 && columns.some(({ total }) => total !== undefined);
  return {
    title,
    columns: columns.map((column) => ({ title: column.title, type: column.type ?? 'text' })),
    rows: rows.map((row) => columns.map(({ getCell }) => getCell(row))),
    totals: hasTotals ? columns.map(({ total }) => total ?? '') : null,
  };
}

/** A number column with the sum of `rows` as its total. */
export function createSumColumn<Row>(
  title: string,
  rows: Row[],
  getCell: (row: Row) => number | null,
): Column<Row> {
  const total = rows.reduce((sum, row) => sum + (getCell(row) ?? 0), 0);
  return { title, type: 'number', getCell, total };
}

export function isNumeric(type: ColumnType): boolean {
  return type === 'number' || type === 'percent';
}

export function formatCell({ format }: PrintContext, type: ColumnType, cell: Cell): string {
  if (cell === null) return BLANK_TEXT;
  if (typeof cell === 'number') {
    return type === 'percent' ? format.formatPercent(cell) : format.formatNumber(cell);
  }
  return type === 'date' && ISO_DATE.test(cell) ? format.formatDate(cell) : cell;
}

export function formatRow(context: PrintContext, { columns }: Table, cells: Cell[]): string[] {
  return columns.map(({ type }, index) => formatCell(context, type, cells[index] ?? null));
}

export function getFileStem({ title, subtitle }: Report): string {
  return `${title} ${subtitle}`;
}
