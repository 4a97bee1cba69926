import { randomUUID } from 'node:crypto';
import { polygonThrough } from '@storm/core/console/target';
import { isUnfinished } from '@storm/core/push/progress';
import { COUNTIES } from '@storm/florida/counties';
import { boundsWithCoast, countyAt, outlineOf } from '@storm/florida/county-outlines';
import { stormCenterPushStrings as strings } from '@storm/strings/storm-center-pushes';
import type { Composer, Coverage, Push, SendNotice } from '../../push/index.ts';
import type { Recovery } from '../../recovery/index.ts';
import { HttpError } from '../../runtime/http/errors.ts';
import type { StaffRecords } from '../staff-records.ts';
import { standingNotice } from './plan-notices.ts';
import { inEachLanguage, isOurs, type PlannedPush } from './plan.ts';

type About = Pick<PlannedPush, 'wordings' | 'audience'> & { noticeId?: string };

function coverageOf(audience: About['audience']): Coverage {
  if (audience.kind === 'earlier-recipients') return {};
  if (audience.kind === 'zones') return { inside: [audience.area] };
  if (audience.kind === 'polygon') return { inside: [polygonThrough(audience.corners)] };
  const counties = COUNTIES.filter(
    ({ fips }) => audience.kind === 'state' || audience.counties.includes(fips),
  );
  const inside = counties.map(outlineOf);
  // Outlines follow the land, and would leave out the beaches, bridges and keys that need it most.
  return {
    inside,
    nearby: { boxes: counties.map(boundsWithCoast), covers: (point) => counties.includes(countyAt(point)!) },
  };
}

const COMPOSER: Composer<About> = {
  locate: ({ audience }) => coverageOf(audience),
  word: ({ wordings }, _place, { language }) => wordings[language],
};

/** The console's side of the push gateway. */
export class PushGateway {
  readonly #push: Push;
  readonly #records: StaffRecords;
  readonly #send: SendNotice<About>;
  readonly #sendCountyNotice: SendNotice<About>;

  constructor(push: Push, records: StaffRecords, recovery: Recovery) {
    this.#push = push;
    this.#records = records;
    this.#send = push.define('storm-center', COMPOSER);
    this.#sendCountyNotice = push.define<About>('notice', {
      ...COMPOSER,
      // Quiet hours can hold a push until after its notice has been ended or overtaken.
      word: (about, ...reader) =>
        standingNotice(records, recovery, about.noticeId!) && COMPOSER.word(about, ...reader),
    });
  }

  /** A correction's push to the area leaves out those who have the original, so no phone is counted twice. */
  async countPhones(...pushes: PlannedPush[]): Promise<number> {
    let phones = 0;
    for (const { kind, audience, severity, eventKey } of pushes) {
      if (audience.kind !== 'earlier-recipients') {
        phones += await this.#push.count(kind, coverageOf(audience), severity, eventKey);
      } else {
        for (const { sent, waiting } of await this.#push.progress(audience.pushIds)) phones += sent + waiting;
      }
    }
    return phones;
  }

  /** Whether some phones may be still to get one of these, if only when their quiet hours end. */
  async isSending(ids: string[]): Promise<boolean> {
    if (ids.some((id) => this.#records.get('outgoing', id))) return true;
    return (await this.#push.progress(ids)).some(
      // A push that an earlier release matched has no count of held phones.
      (push) => isUnfinished(push) || (push.state === 'done' && 'quiet-hours' in push.passedOver),
    );
  }

  async sendTest({ severity, wordings, audience }: PlannedPush, phoneCode: string): Promise<void> {
    if (!(await this.#push.knowsPhone(phoneCode))) {
      throw new HttpError(
        404,
        'unknown_phone',
        'No phone has that code. Check it in the app, on this server.',
      );
    }
    const marked = inEachLanguage((language) => ({
      ...wordings[language],
      title: strings[language].test(wordings[language].title),
    }));
    const about = { wordings: marked, audience };
    await this.#send({ id: randomUUID(), about, label: marked.en.title, severity, to: { phoneCode } });
  }

  /**
   * Hands released pushes over. A push is stored with its release and removed only afterwards, so a crash in
   * between loses nothing, and the gateway ignores an id that it has seen.
   */
  async flush(): Promise<void> {
    for (const outgoing of this.#records.all('outgoing').sort((a, b) => a.position - b.position)) {
      const { id, eventKey, edition, wordings, audience, subjectId, severity, expiresAt } = outgoing;
      for (const superseded of outgoing.supersedes) await this.#push.stop(superseded);
      const isNotice = outgoing.kind === 'notice';
      if (isOurs(outgoing))
        await (isNotice ? this.#sendCountyNotice : this.#send)({
          id,
          eventKey,
          edition,
          about: { wordings, audience, ...(isNotice && { noticeId: subjectId }) },
          label: wordings.en.title,
          subjectId,
          severity,
          expiresAt,
          ...(audience.kind === 'earlier-recipients' && {
            to: { recipientsOf: audience.of },
            thread: audience.of,
          }),
        });
      await this.#records.change(() => ({ writes: [{ kind: 'outgoing', id, value: null }] }));
    }
  }
}
