/** Calls `dismiss` for the Escape key. When it is stopped, the keyboard goes back to where it was. */
export function onDismissal(dismiss: () => void): () => void {
  const opener = document.activeElement as HTMLElement | null;
  const listener = ({ key }: KeyboardEvent): void => {
    if (key === 'Escape') dismiss();
  };
  document.addEventListener('keydown', listener);
  return () => {
    document.removeEventListener('keydown', listener);
    if (document.activeElement === document.body) opener?.focus();
  };
}
