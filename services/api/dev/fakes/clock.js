/** Starts at the system time and moves only when told to. */
export function createFakeClock() {
  let currentTime = Date.now();
  return {
    now: () => currentTime,
    setTime(time) {
      currentTime = new Date(time).getTime();
    },
    advance(durationMs) {
      currentTime += durationMs;
    },
  };
}
