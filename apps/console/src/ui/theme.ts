import { COLORS, RADIUS, SPACE, type Scheme } from '@storm/design/tokens';
import { useSyncExternalStore } from 'react';

const prefersDark = matchMedia('(prefers-color-scheme: dark)');
const currentScheme = (): Scheme => (prefersDark.matches ? 'dark' : 'light');

function onSchemeChange(listener: () => void): () => void {
  prefersDark.addEventListener('change', listener);
  return () => prefersDark.removeEventListener('change', listener);
}

export const useScheme = (): Scheme => useSyncExternalStore(onSchemeChange, currentScheme);

function setVariables(): void {
  const { signs, ...colors } = COLORS[currentScheme()];
  const set = (name: string, value: string): void =>
    document.documentElement.style.setProperty(`--${name}`, value);
  for (const [name, color] of Object.entries(colors)) set(name, color);
  for (const [tone, { face, ink }] of Object.entries(signs)) {
    set(`${tone}-face`, face);
    set(`${tone}-ink`, ink);
  }
  for (const [name, size] of Object.entries(SPACE)) set(name, `${size}px`);
  for (const [name, size] of Object.entries(RADIUS)) set(`radius-${name}`, `${size}px`);
}

/** Gives the style sheets the design tokens as CSS variables, in the system's light or dark. */
export function followScheme(): void {
  setVariables();
  onSchemeChange(setVariables);
}
