import type { Blocker, Link, RefusalBody } from '@galet/contract/api';
import type { Language } from '@galet/contract/language';
import type { Words } from '../text/words';

export interface Obstacle extends Words {
  code: string;
  link: Link;
}

export interface Grounds extends Words {
  status: 400 | 401 | 403 | 404 | 409 | 413 | 422 | 429 | 500 | 503;
  field?: string;
  blockers?: Obstacle[];
  retryAfterSeconds?: number;
}

export function presentBlockers(
  obstacles: Obstacle[],
  language: Language,
): Blocker[] {
  return obstacles.map(obstacle => ({
    code: obstacle.code,
    message: obstacle[language],
    link: obstacle.link,
  }));
}

export class Refusal extends Error {
  constructor(
    readonly code: string,
    readonly grounds: Grounds,
  ) {
    super(grounds.en);
  }

  body(language: Language): RefusalBody {
    const { field, blockers } = this.grounds;
    return {
      code: this.code,
      message: this.grounds[language],
      field,
      blockers: blockers && presentBlockers(blockers, language),
    };
  }
}

type Entry = Grounds | ((...facts: never[]) => Grounds);
type Facts<Given> = Given extends (...facts: infer List) => Grounds ? List : [];
type Refuse<Table> = <Code extends keyof Table & string>(
  code: Code,
  ...facts: Facts<Table[Code]>
) => Refusal;

/** A subject's refusals. A code exists only with its status and its message in every language. */
export function refusals<Table extends Record<string, Entry>>(
  table: Table,
): Refuse<Table> {
  return (code, ...facts) => {
    const entry = table[code] as Grounds | ((...given: unknown[]) => Grounds);
    return new Refusal(
      code,
      typeof entry === 'function' ? entry(...facts) : entry,
    );
  };
}
