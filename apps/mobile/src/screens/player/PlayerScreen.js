import { useState } from 'react';
import { useSelector } from 'react-redux';
import { getArtworkPhase } from '../../components/art/artworkVariants.js';
import { isPracticeLocked } from '../../domain/practiceAccess.js';
import { selectPracticeById } from '../../store/catalogueSlice.js';
import { selectHasPremiumAccess } from '../../store/practiceLibrary.js';
import { selectTodayPhase } from '../../store/todaySelectors.js';
import { ActivePractice } from './ActivePractice.js';
import { FinishedPractice } from './FinishedPractice.js';
import { UnavailablePractice } from './UnavailablePractice.js';
import { usePlayback } from './usePlayback.js';

function OpenedPractice({ practice, phase }) {
  const { controller, playback } = usePlayback({ practice, phase });
  if (playback.status === 'finished') return <FinishedPractice practice={practice} phase={phase} />;
  return (
    <ActivePractice practice={practice} phase={phase} controller={controller} playback={playback} />
  );
}

/** Route params: `practiceId`, and optionally the `phase` for the colours and the loop. */
export function PlayerScreen({ route: { params } }) {
  const practice = useSelector(state => selectPracticeById(state, params.practiceId));
  const hasPremiumAccess = useSelector(selectHasPremiumAccess);
  const currentPhase = useSelector(selectTodayPhase);

  // Kept once opened, so that a catalogue, plan or date change cannot interrupt a practice.
  const [opened, setOpened] = useState(null);
  const isOpened = opened?.practice.id === params.practiceId;
  if (!isOpened && practice && !isPracticeLocked(practice, hasPremiumAccess)) {
    setOpened({ practice, phase: getArtworkPhase(practice, params.phase ?? currentPhase) });
  }

  if (!isOpened) return <UnavailablePractice practice={practice} />;
  return <OpenedPractice key={params.practiceId} {...opened} />;
}
