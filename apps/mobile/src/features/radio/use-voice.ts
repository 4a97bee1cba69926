import { useEffect, useRef, useState } from 'react';
import { interruptRadio } from './player.ts';

/** Starts a sound, calls `onEnd` when it is over, and returns how to stop it early. */
type Speak = (onEnd: () => void) => () => void;

/** A clip or a reading. It has the speaker to itself, and the radio goes on afterwards. */
export function useVoice(speak: Speak): { isSpeaking: boolean; toggle: () => void } {
  const [isSpeaking, setSpeaking] = useState(false);
  const stop = useRef<() => void>(undefined);
  useEffect(() => () => stop.current?.(), []);

  function start(): void {
    let silence = (): void => {};
    function end(): void {
      if (stop.current !== end) return;
      stop.current = undefined;
      silence();
      setSpeaking(false);
      resumeRadio();
    }
    const resumeRadio = interruptRadio(end);
    stop.current = end;
    setSpeaking(true);
    silence = speak(end);
  }
  return { isSpeaking, toggle: () => (stop.current ?? start)() };
}
