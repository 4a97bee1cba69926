/** Rollbar's browser build, which phones get too, does not listen to React Native's handler. */
export function onUncaughtError(listener: (error: unknown) => void): () => void {
  const previous = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    listener(error);
    previous(error, isFatal);
  });
  return () => ErrorUtils.setGlobalHandler(previous);
}
