import type { Review } from '@storm/core/console/bulletin';
import {
  isOutdated,
  TRANSLATED,
  translationIn,
  wordingIn,
  type UpdateContent,
} from '@storm/core/console/update';
import { Language } from '@storm/core/language';
import type { Tone } from '@storm/core/push/kinds';
import type { Wording } from '@storm/core/push/message';
import type { Severity } from '@storm/core/severity';
import { SEVERITY_TONES } from '@storm/design/tokens';
import { shellStrings } from '@storm/strings/shell';
import { situationStrings } from '@storm/strings/situation';
import { CloudLightning, Megaphone } from 'lucide-react';
import type { ReactNode } from 'react';
import { unbroken } from '../ui/unbroken.tsx';

export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Spanish',
  ht: 'Haitian Creole',
};

const SOUNDS: Record<Tone, string> = {
  quiet: 'It arrives without a sound.',
  watch: 'It arrives with an ordinary sound, outside quiet hours.',
  warning: 'It sounds like a warning, even in quiet hours.',
  emergency: 'It sounds like an emergency, even in quiet hours.',
};

type Shown = Wording & { lang: Language };

/** A lock screen shows only the first lines, unless it is pressed. */
export function Notification({ title, body, lang, note }: Shown & { note?: string }): ReactNode {
  return (
    <div className="notification">
      <CloudLightning aria-hidden />
      <div>
        {note && <p className="quiet">{note}</p>}
        <p lang={lang}>
          <b>{title}</b>
        </p>
        <p lang={lang} className="written">
          {unbroken(body)}
        </p>
      </div>
    </div>
  );
}

/** The row that the app puts under a place's situation, before it is unfolded. */
export function AppRow({
  title,
  body,
  lang,
  reader,
  severity,
}: Shown & { reader: Language; severity: Severity }): ReactNode {
  const tone = SEVERITY_TONES[severity];
  return (
    <div className="app-row" lang={reader}>
      <Megaphone aria-hidden style={{ background: `var(--${tone}-face)`, color: `var(--${tone}-ink)` }} />
      <div>
        <p className="legend">{situationStrings[reader].update.source}</p>
        <p lang={lang}>
          <b>{title}</b>
        </p>
        {lang !== reader && <p className="legend">{shellStrings[reader].inEnglish}</p>}
        <p lang={lang} className="written excerpt">
          {unbroken(body)}
        </p>
      </div>
    </div>
  );
}

/** As the phones will show it. Languages that get the same words share one picture. */
export function NotificationPreviews({ notifications, tone }: NonNullable<Review['push']>): ReactNode {
  const readsEnglish = (language: Language): boolean =>
    notifications[language].title === notifications.en.title &&
    notifications[language].body === notifications.en.body;
  const untranslated = Language.options.filter((language) => language !== 'en' && readsEnglish(language));
  return (
    <div className="stack tight">
      {Language.options
        .filter((language) => !untranslated.includes(language))
        .map((language) => (
          <figure key={language} aria-label={`Notification in ${LANGUAGE_NAMES[language]}`}>
            <Notification
              {...notifications[language]}
              lang={language}
              note={`Storm Radar Alert • ${LANGUAGE_NAMES[language]}`}
            />
          </figure>
        ))}
      <p className="quiet">
        {SOUNDS[tone]}{' '}
        {untranslated.length > 0 &&
          `Phones set to ${untranslated.map((language) => LANGUAGE_NAMES[language]).join(' or ')} get the English.`}
      </p>
    </div>
  );
}

export function ClipPlayer({ clipId }: { clipId: string }): ReactNode {
  // oxlint-disable-next-line jsx-a11y/media-has-caption -- The update's text stands beside it.
  return <audio controls preload="metadata" aria-label="Audio clip" src={`/console/api/clips/${clipId}`} />;
}

export function FeedPreview({ content }: { content: UpdateContent }): ReactNode {
  return (
    <div className="rows feed-preview">
      {Language.options
        .filter((language) => language === 'en' || translationIn(content, language))
        .map((language) => (
          <div key={language} lang={language}>
            <p>
              <b>{wordingIn(content, language).title}</b>
            </p>
            <p className="written">{unbroken(wordingIn(content, language).body)}</p>
          </div>
        ))}
      {TRANSLATED.filter((language) => isOutdated(content, language)).map((language) => (
        <p key={language} className="behind">
          <b>The {LANGUAGE_NAMES[language]} is outdated, and is left out.</b> Its readers get the English.
        </p>
      ))}
      {content.clipId && <ClipPlayer clipId={content.clipId} />}
    </div>
  );
}
