import { radioStrings } from '@storm/strings/radio';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactNode } from 'react';
import { SERVER_URL } from '@/data/api.ts';
import { playSound } from '@/platform/audio';
import { Button } from '@/ui/button.tsx';
import { showToast } from '@/ui/toast.tsx';
import { useStrings } from '@/ui/wording.ts';
import { StopGlyph } from './stop-glyph.tsx';
import { useVoice } from './use-voice.ts';

/** Plays a meteorologist's recording from our server. */
export function PlayClip({
  path,
  title,
  author,
}: {
  path: string;
  title: string;
  author: string;
}): ReactNode {
  const t = useStrings(radioStrings);
  const { isSpeaking, toggle } = useVoice((end) => {
    function onEnd(cause: 'finished' | 'failed'): void {
      if (cause === 'failed') showToast(t.clipFailed);
      end();
    }
    const sound = playSound({ url: SERVER_URL + path, title, artist: author, live: false, onEnd });
    return () => sound.close();
  });
  return (
    <Button icon={isSpeaking ? StopGlyph : Mic} label={isSpeaking ? t.stop : t.playClip} onPress={toggle} />
  );
}
