import { radioStrings } from '@storm/strings/radio';
import Mic from 'lucide-react-native/icons/mic';
import { useEffect, useState, type ReactNode } from 'react';
import { SERVER_URL } from '@/data/api.ts';
import { playSound } from '@/platform/audio';
import { Button } from '@/ui/button.tsx';
import { showToast } from '@/ui/toast.tsx';
import { useStrings } from '@/ui/wording.ts';
import { stopRadio } from './player.ts';
import { StopGlyph } from './stop-glyph.tsx';

/** Plays a meteorologist's recording from our server, in place of the radio. */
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
  const [playing, setPlaying] = useState(false);

  useEffect(() => {
    if (!playing) return;
    stopRadio();
    function onEnd(cause: 'finished' | 'failed'): void {
      if (cause === 'failed') showToast(t.clipFailed);
      setPlaying(false);
    }
    const sound = playSound({ url: SERVER_URL + path, title, artist: author, live: false, onEnd });
    return () => sound.close();
  }, [playing, path, title, author, t]);

  return (
    <Button
      icon={playing ? StopGlyph : Mic}
      label={playing ? t.stop : t.playClip}
      onPress={() => setPlaying(!playing)}
    />
  );
}
