import type { Review } from '@storm/core/console/bulletin';
import type { UpdateContent } from '@storm/core/console/update';
import { Language } from '@storm/core/language';
import type { Tone } from '@storm/core/push/kinds';
import { CloudLightning } from 'lucide-react';
import type { ReactNode } from 'react';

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
          <figure
            key={language}
            className="notification"
            aria-label={`Notification in ${LANGUAGE_NAMES[language]}`}
          >
            <CloudLightning aria-hidden />
            <div>
              <p className="quiet">Storm Radar Alert • {LANGUAGE_NAMES[language]}</p>
              <p lang={language}>
                <b>{notifications[language].title}</b>
              </p>
              <p lang={language} className="written">
                {notifications[language].body}
              </p>
            </div>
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
        .filter((language) => content[language].title)
        .map((language) => (
          <div key={language} lang={language}>
            <p>
              <b>{content[language].title}</b>
            </p>
            <p className="written">{content[language].body}</p>
          </div>
        ))}
      {content.clipId && <ClipPlayer clipId={content.clipId} />}
    </div>
  );
}
