import { withHighways } from '@storm/strings/highway-names';
import type { ReactNode } from 'react';

export const unbroken = (text: string): ReactNode =>
  withHighways(text, (name, key) => (
    <span key={key} className="nowrap">
      {name}
    </span>
  ));
