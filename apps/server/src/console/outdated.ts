import { differencesBetween, saySame, type Outdated, type Version } from '@storm/core/console/version';
import type { Api } from '../runtime/http/api.ts';
import { HttpError } from '../runtime/http/errors.ts';

class OutdatedError extends HttpError {
  readonly outdated: Outdated;

  constructor(outdated: Outdated) {
    super(409, 'outdated', 'Outdated: things have changed since this was begun. Nothing was sent or saved.');
    this.outdated = outdated;
  }
}

interface Leeway {
  /** The version that the change would make. If that is so already, it is a retry after a lost answer. */
  outcome?: Version;
  /** Which facts the change depends on. All, if left out. */
  matters?: (label: string) => boolean;
}

/** Refuses a change from an older version. It holds across processes only inside `records.change`. */
export function requireCurrent(
  basis: Version | undefined,
  now: Version,
  { outcome, matters = () => true }: Leeway = {},
): void {
  const differences = differencesBetween(basis ?? [], now).filter(({ label }) => matters(label));
  if (differences.length && !(outcome && saySame(outcome, now)))
    throw new OutdatedError({ now, differences });
}

/** Sends the difference with each such refusal. Other errors go on to the server's own handler. */
export function explainOutdated(api: Api): void {
  api.setErrorHandler((error, _request, reply) => {
    if (!(error instanceof OutdatedError)) throw error;
    return reply.code(error.statusCode).send({ code: error.code, message: error.message, ...error.outdated });
  });
}
