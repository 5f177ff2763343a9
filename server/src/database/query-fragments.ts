import { type GetColumnData, getTableColumns, getTableName, type SQL, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

type Columns = Record<string, PgColumn>;
type JsonColumn = PgColumn & { dataType: 'string' | 'number' | 'boolean' | 'array' };

/**
 * Selects `columns` as one JSON value, which Node decodes several times faster than separate
 * fields. Timestamp columns would arrive as strings, so the type excludes them.
 */
export function buildJsonObject<Selection extends Record<string, JsonColumn>>(
  columns: Selection,
): SQL<{ [Name in keyof Selection]: GetColumnData<Selection[Name]> }> {
  // One raw chunk keeps the fragment cheap in a query that is built for each request.
  const pairs = Object.entries(columns).map(
    ([name, column]) => `'${name}', "${getTableName(column.table)}"."${column.name}"`,
  );
  return sql`json_build_object(${sql.raw(pairs.join(', '))})`;
}

/** Maps each of `columns` to a placeholder of its name, which also accepts null. */
export function buildPlaceholders<Selection extends Columns>(
  columns: Selection,
): Record<keyof Selection, SQL> {
  return mapColumns(columns, (name) => sql`${sql.placeholder(name)}`);
}

/** Builds the `set` of an upsert that overwrites `columns`. */
export function buildExcludedValues<Selection extends Columns>(
  columns: Selection,
): Record<keyof Selection, SQL> {
  return mapColumns(columns, (name) => sql`excluded.${sql.identifier(name)}`);
}

/**
 * Selects complete rows of `table` from the JSON array in the placeholder `rows`, so that one
 * prepared INSERT serves any row count.
 */
export function selectJsonRows(table: PgTable): SQL {
  const names = Object.keys(getTableColumns(table)).map((name) => sql.identifier(name));
  return sql`SELECT ${sql.join(names, sql`, `)}
    FROM json_populate_recordset(NULL::${table}, ${sql.placeholder('rows')})`;
}

function mapColumns<Selection extends Columns>(
  columns: Selection,
  build: (name: string) => SQL,
): Record<keyof Selection, SQL> {
  const entries = Object.keys(columns).map((name) => [name, build(name)]);
  return Object.fromEntries(entries) as Record<keyof Selection, SQL>;
}
