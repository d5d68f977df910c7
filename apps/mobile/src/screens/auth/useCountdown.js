import { useEffect, useState } from 'react';
import { useAdapters } from '../../hooks/useAdapters.js';

const UPDATE_INTERVAL_MS = 250;

/** Returns the whole seconds left until `endMs`, and 0 afterwards. */
export function useCountdown(endMs) {
  const { clock } = useAdapters();
  const [remainingSec, setRemainingSec] = useState(0);

  useEffect(() => {
    const update = () => setRemainingSec(Math.max(0, Math.ceil((endMs - clock.now()) / 1000)));
    update();
    const timer = setInterval(update, UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock, endMs]);

  return remainingSec;
}
