import { translationIn, wordingIn, type UpdateContent } from '@storm/core/console/update';
import { Language } from '@storm/core/language';
import { finishWording } from '@storm/core/push/message';
import { asCorrection } from '@storm/strings/storm-center-pushes';
import { useId, useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { AppRow, LANGUAGE_NAMES, Notification } from '../bulletins/previews.tsx';
import { useMode } from '../data/queries.ts';
import { OutdatedTags } from './update-row.tsx';

const UNWRITTEN = { title: 'Title', body: 'The first lines of the text.' };

interface LivePreviewProps {
  isPushed: boolean;
  isCorrection?: boolean;
}

/** The form's update as the lock screen and the app will show it, in the words that the server will work out. */
export function LivePreview({ isPushed, isCorrection }: LivePreviewProps): ReactNode {
  const id = useId();
  const mode = useMode();
  const [language, setLanguage] = useState<Language>('en');
  const content: UpdateContent = useWatch({ name: 'content' });
  const written = wordingIn(content, language);
  const wording = { title: written.title || UNWRITTEN.title, body: written.body || UNWRITTEN.body };
  const lang = translationIn(content, language) ? language : 'en';
  return (
    <section className="section preview" aria-labelledby={id}>
      <div className="page-head">
        <h2 id={id}>On a phone</h2>
        <fieldset className="switch" aria-label="Language of the preview">
          {Language.options.map((each) => (
            <button
              key={each}
              type="button"
              aria-pressed={each === language}
              onClick={() => setLanguage(each)}
            >
              {LANGUAGE_NAMES[each]}
            </button>
          ))}
        </fieldset>
      </div>
      <div className="phones">
        <figure className="lock-screen" aria-label="Lock screen">
          <figcaption>Lock screen</figcaption>
          {isPushed ? (
            <Notification
              lang={lang}
              {...finishWording(isCorrection ? asCorrection(wording, language) : wording, mode)}
            />
          ) : (
            <p>Nothing: it is not pushed.</p>
          )}
        </figure>
        <figure aria-label="In the app">
          <figcaption>In the app, with each place</figcaption>
          <AppRow {...wording} lang={lang} reader={language} severity={content.severity} />
        </figure>
      </div>
      <div className="buttons">
        <OutdatedTags words={content} />
      </div>
    </section>
  );
}
