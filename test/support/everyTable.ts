import { queryOnce } from '../../dev/database';

/** Finds the tables itself, so that a new one is covered. */
export function everyTable(url: string) {
  async function union(
    select: (table: string) => string,
    values?: unknown[],
    wanted = /./,
  ) {
    const tables = await queryOnce(
      url,
      'select relid::regclass::text as name from pg_stat_user_tables',
    );
    const selects = tables
      .filter(({ name }) => wanted.test(name))
      .map(({ name }) => select(name));
    return queryOnce(url, `${selects.join(' union ')} order by 1`, values);
  }

  return {
    /** `except` leaves out rows that hold that text too, such as another customer's id. */
    async tablesHolding(text: string, { except = '\u0001' } = {}) {
      const rows = await union(
        table =>
          `select '${table}' as name from ${table} t where strpos(lower(t::text), lower($1)) > 0 and strpos(t::text, $2) = 0`,
        [text, except],
      );
      return rows.map(row => row.name as string);
    },

    /** A digest of each table but those that any request may touch. */
    snapshot: () =>
      union(
        table =>
          `select '${table}' as name, md5(string_agg(t::text, '' order by t::text)) from ${table} t`,
        [],
        /^(?!sessions|rate_counts|pgboss)/,
      ),
  };
}
