import { useEffect, useState, useSyncExternalStore } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useAdapters } from '../../hooks/useAdapters.js';
import { createPracticePlayback } from '../../store/practicePlayback.js';
import { selectPreferences } from '../../store/preferencesSlice.js';

/**
 * Plays `practice` while the component is mounted, starting once the first-practice notice has
 * been seen. Returns the controller and its current snapshot.
 */
export function usePlayback({ practice, phase }) {
  const dispatch = useDispatch();
  const { keepAwake } = useAdapters();
  const { isSoundEnabled, isVoiceEnabled, hasSeenPracticeNotice } = useSelector(selectPreferences);
  const [controller] = useState(() => dispatch(createPracticePlayback({ practice, phase })));
  const playback = useSyncExternalStore(controller.subscribe, controller.getSnapshot);
  const isFinished = playback.status === 'finished';

  useEffect(() => {
    controller.setSettings({ isSoundEnabled, isVoiceEnabled });
  }, [controller, isSoundEnabled, isVoiceEnabled]);

  useEffect(() => {
    if (!hasSeenPracticeNotice) return undefined;
    controller.play();
    return controller.close;
  }, [controller, hasSeenPracticeNotice]);

  useEffect(() => {
    if (isFinished) return undefined;
    keepAwake.activate();
    return () => {
      keepAwake.deactivate();
    };
  }, [keepAwake, isFinished]);

  return { controller, playback };
}
