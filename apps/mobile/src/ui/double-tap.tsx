// A tap can put another control under the finger: the next row's Remove, or anything on the next screen.
// The second half of a double tap must not press that, so the spot is shielded for a moment.
import { TOUCH } from '@storm/design/tokens';
import { atom, getDefaultStore, useAtom } from 'jotai';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface Spot {
  pageX: number;
  pageY: number;
}

const DOUBLE_TAP_MS = 400;
const REACH = TOUCH / 2;

const shieldedAtom = atom<Spot | undefined>(undefined);

/** Shields the spot of a tap. False if it was shielded already: a busy phone can deliver a tap before the shield is drawn. */
export function isFirstTap(tap: Partial<Spot> | undefined): boolean {
  // A keyboard or a screen reader presses no spot.
  if (!tap?.pageX || !tap.pageY) return true;
  const { pageX, pageY } = tap;
  const store = getDefaultStore();
  const shielded = store.get(shieldedAtom);
  if (shielded && Math.hypot(pageX - shielded.pageX, pageY - shielded.pageY) < REACH) return false;
  store.set(shieldedAtom, { pageX, pageY });
  return true;
}

/** Goes last in the view that fills the window. */
export function DoubleTapShield(): ReactNode {
  const [spot, setSpot] = useAtom(shieldedAtom);
  useEffect(() => {
    if (!spot) return;
    const timer = setTimeout(() => setSpot(undefined), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [spot, setSpot]);
  if (!spot) return null;
  const over = { left: spot.pageX - REACH, top: spot.pageY - REACH };
  return <View aria-hidden collapsable={false} style={[styles.shield, over]} />;
}

const styles = StyleSheet.create({ shield: { position: 'absolute', width: TOUCH, height: TOUCH } });
