import { useEffect, useState } from 'react';
import { useAdapters } from '../../hooks/useAdapters.js';

const UPDATE_INTERVAL_MS = 250;

function getRemainingSec(endMs, clock) {
  return Math.max(0, Math.ceil((endMs - clock.now()) / 1000));
}

/** Returns the whole seconds left until `endMs`, and 0 afterwards. */
export function useCountdown(endMs) {
  const { clock } = useAdapters();
  const [remainingSec, setRemainingSec] = useState(() => getRemainingSec(endMs, clock));

  useEffect(() => {
    const update = () => setRemainingSec(getRemainingSec(endMs, clock));
    update();
    const timer = setInterval(update, UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock, endMs]);

  return remainingSec;
}
