import { BackHandler } from 'react-native';

/** Calls `dismiss` for Android's back button. Returns a function that stops it. */
export function onDismissal(dismiss: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    dismiss();
    return true;
  });
  return () => subscription.remove();
}
