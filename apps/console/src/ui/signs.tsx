import type { Tone } from '@storm/design/tokens';
import { CircleAlert, type LucideIcon } from 'lucide-react';
import type { CSSProperties, ReactNode } from 'react';

export const colorsOf = (tone: Tone): CSSProperties => ({
  backgroundColor: `var(--${tone}-face)`,
  color: `var(--${tone}-ink)`,
});

interface SignProps {
  tone: Tone;
  icon: LucideIcon;
  title: ReactNode;
  children?: ReactNode;
}

export function Sign({ tone, icon: Icon, title, children }: SignProps): ReactNode {
  return (
    <div className="sign" style={colorsOf(tone)}>
      <Icon aria-hidden />
      <div>
        <p className="sign-title">{title}</p>
        {children && <p>{children}</p>}
      </div>
    </div>
  );
}

export function Tag({ tone = 'plain', children }: { tone?: Tone; children: ReactNode }): ReactNode {
  return (
    <span className={`tag tag-${tone}`} style={colorsOf(tone)}>
      {children}
    </span>
  );
}

/** Why something failed, in the server's words. */
export function Problem({ error, children }: { error: Error | null; children?: ReactNode }): ReactNode {
  return (
    error && (
      <div className="problem" role="alert">
        <CircleAlert aria-hidden />
        <p>{error.message}</p>
        {children}
      </div>
    )
  );
}
