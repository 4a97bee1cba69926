import { radioStrings } from '@storm/strings/radio';
import * as Speech from 'expo-speech';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { Button } from '@/ui/button.tsx';
import { showToast } from '@/ui/toast.tsx';
import { useStrings } from '@/ui/wording.ts';
import { StopGlyph } from './stop-glyph.tsx';
import { useVoice } from './use-voice.ts';

/** Speech engines refuse or cut off long texts, so a text is spoken a sentence at a time. */
const SENTENCE = /\S[^\n]{0,400}?(?:[.!?](?=\s|$)|(?=\n|$))|\S[^\n]{0,400}(?=\s)|\S{1,400}/g;

/** No phone has a Creole voice. A French one reads its spelling best. */
const VOICES: Record<string, string> = { en: 'en-US', es: 'es-US', ht: 'fr' };

/** A button that speaks `text`, which is in `lang`. */
export function ReadAloud({ text, lang = 'en' }: { text: string; lang?: string }): ReactNode {
  const t = useStrings(radioStrings);
  const { isSpeaking, toggle } = useVoice((end) => {
    let isStopped = false;
    // A browser reports each sentence that was cancelled as an error.
    function onError(): void {
      if (!isStopped) showToast(t.noVoice);
      end();
    }
    const sentences = text.match(SENTENCE) ?? [text];
    sentences.forEach((sentence, index) => {
      const onDone = index === sentences.length - 1 ? end : undefined;
      Speech.speak(sentence, { language: VOICES[lang] ?? lang, onDone, onStopped: end, onError });
    });
    return () => {
      isStopped = true;
      void Speech.stop();
    };
  });
  return (
    <Button
      icon={isSpeaking ? StopGlyph : Volume2}
      label={isSpeaking ? t.stopReading : t.readAloud}
      onPress={toggle}
    />
  );
}
