import { radioStrings } from '@storm/strings/radio';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { speak } from '@/platform/speech.ts';
import { Button } from '@/ui/button.tsx';
import { showToast } from '@/ui/toast.tsx';
import { useStrings } from '@/ui/wording.ts';
import { StopGlyph } from './stop-glyph.tsx';
import { useVoice } from './use-voice.ts';

/** No phone has a Creole voice. A French one reads its spelling best. */
const VOICES: Record<string, string> = { en: 'en-US', es: 'es-US', ht: 'fr' };

/** A button that speaks `text`, which is in `lang`. */
export function ReadAloud({ text, lang = 'en' }: { text: string; lang?: string }): ReactNode {
  const t = useStrings(radioStrings);
  const { isSpeaking, toggle } = useVoice((end) =>
    speak(text, VOICES[lang] ?? lang, (cause) => {
      if (cause === 'failed') showToast(t.noVoice);
      end();
    }),
  );
  return (
    <Button
      icon={isSpeaking ? StopGlyph : Volume2}
      label={isSpeaking ? t.stopReading : t.readAloud}
      onPress={toggle}
    />
  );
}
