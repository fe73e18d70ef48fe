import type { RouteName } from '@galet/contract/api';
import { defineQuery, type Query } from '../../src/services/define';

/** A read that the staff log records: no event repeats it, and nothing keeps it once it is off screen. */
export function defineLoggedQuery<Name extends RouteName>(
  route: Name,
): Query<Name> {
  return defineQuery(route, [], { keep: () => false, fleeting: true });
}
