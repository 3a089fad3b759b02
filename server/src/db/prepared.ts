import type { Compilable, CompiledQuery } from 'kysely';
import type { Sql } from './tables';

class Slot {
  constructor(readonly name: string) {}
}

/**
 * A query that is built once for each kind of database, since building costs more than running. `build` is
 * given stand-ins for the arguments: it may only pass them to the query as values.
 */
export function prepared<Args extends object, Row>(
  build: (sql: Sql, args: Args) => Compilable<Row>,
): (sql: Sql, args: Args) => Promise<Row[]> {
  const slots = new Proxy({} as Args, { get: (_target, name) => new Slot(String(name)) });
  const byDialect = new Map<unknown, CompiledQuery<Row>>();
  return async (sql, args) => {
    const executor = sql.getExecutor();
    let query = byDialect.get(executor.adapter.constructor);
    if (!query) byDialect.set(executor.adapter.constructor, (query = build(sql, slots).compile()));
    const parameters = query.parameters.map((value) =>
      value instanceof Slot ? args[value.name as keyof Args] : value,
    );
    return (await executor.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
