import type { AlertBrief } from '@storm/core/situation/facts';
import type { Action } from '@storm/core/situation/rules';
import type { Situation } from '@storm/core/situation/situation';
import { situationTone } from '@storm/core/situation/tone';
import type { Tone } from '@storm/design/tokens';
import { alertStrings } from '@storm/strings/alerts';
import type { Reader } from '@storm/strings/format';
import { phraseSituation, type PhrasedSituation } from '@storm/strings/situation-wording';
import Backpack from 'lucide-react-native/icons/backpack';
import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import House from 'lucide-react-native/icons/house';
import Info from 'lucide-react-native/icons/info';
import LogOut from 'lucide-react-native/icons/log-out';
import Megaphone from 'lucide-react-native/icons/megaphone';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { GLYPHS } from '@/features/alerts/look.ts';
import type { Glyph } from '@/ui/icon.tsx';
import type { KnownSituation } from './use-situation.ts';

const ACTION_GLYPHS: Record<Action, Glyph> = {
  'take-cover': OctagonAlert,
  shelter: House,
  leave: LogOut,
  'read-order': Megaphone,
  'stay-away': Ban,
  'consider-leaving': LogOut,
  'prepare-to-leave': Backpack,
  'heed-alert': TriangleAlert,
  prepare: Clock,
  recover: TriangleAlert,
  'read-update': Megaphone,
  'stay-alert': Megaphone,
  'heed-notice': Megaphone,
  'not-covered': Info,
  unchecked: CloudOff,
  none: CircleCheck,
};

/** The alert that the headline is about, if it is about one. */
export const leadingAlert = ({ reasons, alert }: Situation): AlertBrief | undefined =>
  reasons[0] === 'alert' ? alert : undefined;

/** An event's usual advice can be to go, which must not stand above "Too late to drive". */
export const outranks = (situation: Situation, { eventKey }: { eventKey: string }): boolean =>
  situation.isTooLateToDrive && leadingAlert(situation)?.eventKey !== eventKey;

export interface SignWords extends PhrasedSituation {
  tone: Tone;
  glyph: Glyph;
}

/** A situation's words and look. What is still on its way is being checked, and has not failed. */
export function signWords(situation: KnownSituation, reader: Reader): SignWords {
  const { action, awaited } = situation;
  const unchecked = situation.unchecked.filter((source) => !awaited.includes(source));
  const words = phraseSituation({ ...situation, unchecked }, reader);
  if (action === 'unchecked' && !unchecked.length) {
    const headline = alertStrings[reader.language].checking;
    return { ...words, headline, advice: [], tone: 'unknown', glyph: RefreshCw };
  }
  const alert = leadingAlert(situation);
  return {
    ...words,
    tone: situationTone(situation),
    glyph: alert ? GLYPHS[alert.hazard] : ACTION_GLYPHS[action],
  };
}
