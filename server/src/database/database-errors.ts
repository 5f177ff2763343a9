import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

const MAX_LOGGED_QUERY_LENGTH = 500;

const OUTAGE_SQLSTATE_PREFIXES = [
  '08', // connection_exception
  '25006', // read_only_sql_transaction, as during a failover
  '25P03', // idle_in_transaction_session_timeout
  '28', // invalid_authorization_specification
  '3D', // invalid_catalog_name
  '53', // insufficient_resources
  '57', // operator_intervention, which includes statement_timeout
];

/** Whether a query failed because PostgreSQL is unreachable, unresponsive or refuses service. */
export function isDatabaseOutage(error: unknown): boolean {
  if (!(error instanceof DrizzleQueryError)) {
    return false;
  }
  const { cause } = error;
  if (cause instanceof pg.DatabaseError) {
    return OUTAGE_SQLSTATE_PREFIXES.some((prefix) => cause.code?.startsWith(prefix));
  }
  // The driver reports socket errors and timeouts with no class or code in common.
  return !(cause instanceof TypeError || cause instanceof RangeError);
}

/** Omits the query's parameters and PostgreSQL's message, since both can quote a reader's data. */
export function describeQueryError({ query, cause }: DrizzleQueryError): string {
  const reason =
    cause instanceof pg.DatabaseError
      ? `SQLSTATE ${cause.code ?? 'unknown'} in ${cause.routine ?? 'unknown'}`
      : String(cause);
  return `Query failed (${reason}): ${query.slice(0, MAX_LOGGED_QUERY_LENGTH)}`;
}
