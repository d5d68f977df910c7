/** A position in seconds that is derived from timestamps, so late or missed timers lose no time. */
export function createPlayhead(clock) {
  let anchorSec = 0;
  let anchorTimeMs = null;

  return {
    /** Returns the position, at most `maxAdvanceSec` past the one last given to `set`. */
    getPosition(maxAdvanceSec = Infinity) {
      if (anchorTimeMs === null) return anchorSec;
      const elapsedSec = Math.max(0, clock.now() - anchorTimeMs) / 1000;
      return anchorSec + Math.min(elapsedSec, maxAdvanceSec);
    },
    set(positionSec, isRunning) {
      anchorSec = positionSec;
      anchorTimeMs = isRunning ? clock.now() : null;
    },
    isRunning: () => anchorTimeMs !== null,
  };
}
