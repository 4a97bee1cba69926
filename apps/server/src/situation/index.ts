import type { EvacReport } from '@storm/core/situation/report';
import type { LatLon } from '@storm/core/geo/point';
import type { HomeKind } from '@storm/core/places/household';
import type { Asker } from '@storm/core/situation/findings';
import { situationOf, type Situation } from '@storm/core/situation/situation';
import type { Context } from '../runtime/context.ts';
import { addDriveRoutes } from './drives/routes.ts';
import { factsAt, type Subjects } from './facts.ts';
import { reportAt } from './report.ts';
import { addAnswerRoutes } from './routes.ts';

/** Puts the subjects together for one place. */
export interface Situations {
  at(point: LatLon, asker: Asker): Situation;
  /** What `GET /evac` answers. */
  reportAt(point: LatLon, home?: HomeKind): EvacReport;
}

export function serveSituations({ api, clock }: Context, uses: Omit<Subjects, 'clock'>): Situations {
  const subjects = { ...uses, clock };
  addAnswerRoutes(api, subjects);
  addDriveRoutes(api, subjects);
  return {
    at: (point, asker) => situationOf(factsAt(subjects, point), asker, clock.now()),
    reportAt: (point, home) => reportAt(subjects, point, home),
  };
}
