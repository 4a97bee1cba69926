import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import { claimSpeaker } from './audio.ts';
import { onUnplugged } from './headphones.ts';

/** Speech engines refuse or cut off long texts, so a text is spoken a sentence at a time. */
const SENTENCE = /\S[^\n]{0,400}?(?:[.!?](?=\s|$)|(?=\n|$))|\S[^\n]{0,400}(?=\s)|\S{1,400}/g;

/** Returns a function that stops it. */
export function speak(
  text: string,
  language: string,
  onEnd: (cause: 'finished' | 'failed') => void,
): () => void {
  let isStopped = false;
  // A browser reports each sentence that was cancelled as an error.
  const endAs = (cause: 'finished' | 'failed') => (): void => {
    if (!isStopped) onEnd(cause);
  };
  const [finish, onError] = [endAs('finished'), endAs('failed')];
  function start(): void {
    if (isStopped) return;
    const sentences = text.match(SENTENCE) ?? [text];
    sentences.forEach((sentence, index) => {
      const onDone = index === sentences.length - 1 ? finish : undefined;
      Speech.speak(sentence, { language, onDone, onStopped: finish, onError });
    });
  }
  // An iPhone speaks in the app's audio mode. A browser speaks only straight from the tap.
  if (Platform.OS === 'ios') void claimSpeaker().then(start);
  else start();
  const stopWatchingHeadphones = onUnplugged(finish);
  return () => {
    isStopped = true;
    stopWatchingHeadphones();
    void Speech.stop();
  };
}
