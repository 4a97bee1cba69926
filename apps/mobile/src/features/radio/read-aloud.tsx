import { radioStrings } from '@storm/strings/radio';
import * as Speech from 'expo-speech';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useEffect, useState, type ReactNode } from 'react';
import { Button } from '@/ui/button.tsx';
import { showToast } from '@/ui/toast.tsx';
import { useStrings } from '@/ui/wording.ts';
import { duckRadio } from './player.ts';
import { StopGlyph } from './stop-glyph.tsx';

/** Speech engines refuse or cut off long texts, so a text is spoken a sentence at a time. */
const SENTENCE = /\S[^\n]{0,400}?(?:[.!?](?=\s|$)|(?=\n|$))|\S[^\n]{0,400}(?=\s)|\S{1,400}/g;

/** No phone has a Creole voice. A French one reads its spelling best. */
const VOICES: Record<string, string> = { en: 'en-US', es: 'es-US', ht: 'fr' };

/** A button that speaks `text`, which is in `lang`. */
export function ReadAloud({ text, lang = 'en' }: { text: string; lang?: string }): ReactNode {
  const t = useStrings(radioStrings);
  const [spoken, setSpoken] = useState<string[]>();

  useEffect(() => {
    if (!spoken) return;
    let current = true;
    function onStopped(): void {
      if (current) setSpoken(undefined);
    }
    function onError(): void {
      if (current) showToast(t.noVoice);
      onStopped();
    }
    duckRadio(true);
    spoken.forEach((sentence, index) => {
      const onDone = index === spoken.length - 1 ? onStopped : undefined;
      Speech.speak(sentence, { language: VOICES[lang] ?? lang, onDone, onStopped, onError });
    });
    return () => {
      current = false;
      duckRadio(false);
      void Speech.stop();
    };
  }, [spoken, lang, t]);

  if (spoken) return <Button icon={StopGlyph} label={t.stopReading} onPress={() => setSpoken(undefined)} />;
  return (
    <Button icon={Volume2} label={t.readAloud} onPress={() => setSpoken(text.match(SENTENCE) ?? undefined)} />
  );
}
