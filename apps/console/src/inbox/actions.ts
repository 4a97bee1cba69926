import type { Directive } from '@storm/core/orders/order';
import type { Tone } from '@storm/design/tokens';

export const ACTIONS: { action: Directive['action']; label: string; tone: Tone }[] = [
  { action: 'mandatory', label: 'Mandatory', tone: 'warning' },
  { action: 'voluntary', label: 'Voluntary', tone: 'watch' },
  { action: 'shelter', label: 'Shelter', tone: 'emergency' },
  { action: 'lift', label: 'Lifted', tone: 'service' },
];
