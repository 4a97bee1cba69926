// Built on its own as preview.js, which runs before the app's code. Every import here delays the warnings.
import { COLORS, RADIUS, SPACE, TOUCH, TYPE, type SignColors, type TypeStyle } from '@storm/design/tokens';
import { PREVIEW_ID, PREVIEW_KEY, type Preview } from './preview.ts';

/** The screens that open with the warnings. */
const PATHS = /^\/app\/(alerts\/?)?$/;
const REPAINT_MS = 10_000;
const PANEL_WIDTH = 480;

const deviceNow = (): number => new Date().getTime();
const coloured = ({ face, ink }: SignColors): string => `background:${face};color:${ink}`;

function box(style: string, ...children: (Node | string)[]): HTMLElement {
  const element = document.createElement('div');
  element.style.cssText = style;
  element.append(...children);
  return element;
}

function draw({ appearance, textScale, mark, place, age, signs, checking }: Preview): HTMLElement {
  const systemScheme = matchMedia('(prefers-color-scheme: dark)').matches ? 'dark' : 'light';
  const colors = COLORS[appearance === 'system' ? systemScheme : appearance];
  function text(variant: TypeStyle, words: string): HTMLElement {
    const { size, line, weight } = TYPE[variant];
    return box(`font:${weight} ${size * textScale}px/${line / size} system-ui,sans-serif`, words);
  }
  const keyline = `border:1.5px solid;border-radius:${RADIUS.sign - 3}px;padding:${SPACE.s}px ${SPACE.m}px`;
  const sign = (look: SignColors, ...lines: Node[]): HTMLElement =>
    box(`${coloured(look)};padding:3px;border-radius:${RADIUS.sign}px`, box(keyline, ...lines));
  const inEffect = signs
    .filter(({ endsAt }) => endsAt === null || deviceNow() < endsAt)
    .map(({ tone, title, period }) =>
      sign(colors.signs[tone], text('heading', title), text('small', period)),
    );

  const strip = `${coloured(colors.signs.work)};padding:${SPACE.xs}px ${SPACE.m}px;text-align:center`;
  return box(
    `min-height:100%;${coloured({ face: colors.ground, ink: colors.ink })}`,
    mark ? box(strip, text('small', mark)) : '',
    box(
      `display:grid;gap:${SPACE.s}px;padding:${SPACE.s}px;max-width:${PANEL_WIDTH}px`,
      box(
        `min-height:${TOUCH}px;padding:0 ${SPACE.m}px;align-content:center`,
        Object.assign(text('strong', place), { role: 'heading', ariaLevel: '1' }),
        text('small', age),
      ),
      ...(inEffect.length ? inEffect : [sign(colors.signs.unknown, text('strong', checking))]),
    ),
  );
}

function show(preview: Preview): void {
  const page = box(
    'position:fixed;inset:0;overflow:auto;padding-top:env(safe-area-inset-top)',
    draw(preview),
  );
  Object.assign(page, { id: PREVIEW_ID, lang: preview.language, role: 'main' });
  document.body.append(page);
  // On a weak signal the app's code may never come, and warnings still end.
  const timer = setInterval(
    () => (page.isConnected ? page.replaceChildren(draw(preview)) : clearInterval(timer)),
    REPAINT_MS,
  );
}

try {
  const preview: Preview | null = JSON.parse(localStorage.getItem(PREVIEW_KEY) ?? 'null');
  if (preview && deviceNow() < preview.usableUntil && PATHS.test(location.pathname)) show(preview);
} catch {
  // Storage is blocked or damaged. The app starts without a preview.
}
