import type { DatabaseClient } from './database.js';

let statementCount = 0;

/**
 * Declares a query that is built and parsed once per connection, and returns its getter. For a
 * frequent query, Drizzle spends longer building the SQL than PostgreSQL spends running it.
 * `variant` selects among a few fixed shapes; values go in through `sql.placeholder`.
 */
export function prepareQuery<Query, Variant extends [] | [string]>(
  build: (client: DatabaseClient, ...variant: Variant) => { prepare: (name: string) => Query },
): (client: DatabaseClient, ...variant: Variant) => Query {
  const namePrefix = `statement_${statementCount++}`;
  const queriesByClient = new WeakMap<DatabaseClient, Map<string, Query>>();
  return (client, ...variant) => {
    const name = [namePrefix, ...variant].join('_');
    const queries = queriesByClient.get(client) ?? new Map<string, Query>();
    const query = queries.get(name) ?? build(client, ...variant).prepare(name);
    queriesByClient.set(client, queries.set(name, query));
    return query;
  };
}
