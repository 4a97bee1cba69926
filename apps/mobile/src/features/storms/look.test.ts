import { lookOf } from './look.ts';

test.each(['warned', 'prepare'])(
  'a place that is "%s" is yellow under a watch, and red under a warning',
  (phase) => {
    const toneUnder = (level) => lookOf({ phase, winds: {} }, [{ level, hazard: 'hurricane' }]).tone;
    expect(['watch', 'warning'].map(toneUnder)).toEqual(['watch', 'warning']);
  },
);
