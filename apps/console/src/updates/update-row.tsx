import { isOutdated, TRANSLATED, type Update, type UpdateWords } from '@storm/core/console/update';
import { SEVERITY_TONES } from '@storm/design/tokens';
import type { ReactNode } from 'react';
import { Link } from 'wouter';
import { LANGUAGE_NAMES } from '../bulletins/previews.tsx';
import { useNow } from '../data/queries.ts';
import { Row, When } from '../ui/page.tsx';
import { Tag } from '../ui/signs.tsx';
import { unbroken } from '../ui/unbroken.tsx';

export function OutdatedTags({ words }: { words: UpdateWords }): ReactNode {
  return TRANSLATED.filter((language) => isOutdated(words, language)).map((language) => (
    <Tag key={language} tone="watch">
      {LANGUAGE_NAMES[language]} outdated
    </Tag>
  ));
}

export function UpdateRow({ update, readOnly }: { update: Update; readOnly?: boolean }): ReactNode {
  const { id, content, retraction, correctedAt, expiresAt } = update;
  const { title, body } = content.en;
  const hasExpired = Date.parse(expiresAt) <= useNow();
  return (
    <Row
      title={title}
      tags={
        <>
          {retraction ? (
            <Tag tone="unknown">Retracted</Tag>
          ) : (
            <Tag tone={SEVERITY_TONES[content.severity]}>{content.severity}</Tag>
          )}
          {correctedAt && !retraction && <Tag>Corrected</Tag>}
          {!retraction && <OutdatedTags words={content} />}
        </>
      }
      actions={
        !readOnly &&
        !retraction && (
          <>
            <Link className="button" href={`/updates/${id}/correct`} aria-label={`Correct ${title}`}>
              Correct
            </Link>
            <Link className="button" href={`/updates/${id}/retract`} aria-label={`Retract ${title}`}>
              Retract
            </Link>
          </>
        )
      }
    >
      <p className="excerpt">
        {retraction
          ? `${retraction.by ? `Retracted by ${retraction.by}` : 'Reason'}: ${retraction.reason}`
          : unbroken(body)}
      </p>
      <p className="quiet">
        {update.areaDesc} • {update.pushIds.length ? 'Pushed' : 'Feed only'} • {update.author},{' '}
        <When time={correctedAt ?? update.publishedAt} /> • {hasExpired ? 'Expired' : 'Until'}{' '}
        <When time={expiresAt} />
      </p>
    </Row>
  );
}
