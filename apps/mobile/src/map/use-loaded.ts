import { useEffect, useState } from 'react';

const loaded = new WeakMap<object, unknown>();

/**
 * Code that is downloaded when it is first `wanted`. Unlike `lazy`, a download that fails can be tried again.
 * `load` must be the same function each time.
 */
export function useLoaded<Code extends object>(
  load: () => Promise<Code>,
  wanted = true,
): [code: Code | 'failed' | undefined, setCode: (code: 'failed' | undefined) => void] {
  const [code, setCode] = useState(loaded.get(load) as Code | 'failed' | undefined);
  useEffect(() => {
    if (!wanted || code) return;
    load().then(
      (arrived) => {
        loaded.set(load, arrived);
        setCode(arrived);
      },
      () => setCode('failed'),
    );
  }, [load, wanted, code]);
  return [code, setCode];
}
