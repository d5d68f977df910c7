import { useEffect, useState } from 'react';

import { createAudioTrack } from '../../../services/playback/audioTrack.js';
import { useAdapters } from '../../../hooks/useAdapters.js';

/**
 * Test-plays the recording at `url`. Playback stops when `url` changes and on unmount.
 *
 * @returns {{ status: 'idle' | 'loading' | 'playing' | 'failed', durationSec: number | null,
 *   togglePlayback: () => void }}
 */
export function useAudioPreview(url) {
  const { audio } = useAdapters();
  const [preview, setPreview] = useState({ url, status: 'idle', durationSec: null });
  if (preview.url !== url) setPreview({ url, status: 'idle', durationSec: null });
  const isActive = preview.url === url && ['loading', 'playing'].includes(preview.status);

  useEffect(() => {
    if (!isActive) return undefined;
    const setStatus = status => setPreview(current => ({ ...current, status }));
    let track = null;
    let isCancelled = false;

    async function startPlayback() {
      await audio.configureSession();
      if (isCancelled) return;
      track = createAudioTrack({
        audio,
        source: { uri: url },
        onProgress({ isAdvancing, durationSec }) {
          if (isAdvancing) setPreview({ url, status: 'playing', durationSec });
        },
        onExternalChange: () => setStatus('idle'),
        onEnd: () => setStatus('idle'),
        onFailure: () => setStatus('failed'),
      });
      track.play();
    }

    startPlayback().catch(() => setStatus('failed'));
    return () => {
      isCancelled = true;
      track?.release();
    };
  }, [audio, isActive, url]);

  return {
    status: preview.status,
    durationSec: preview.durationSec,
    togglePlayback: () => setPreview({ ...preview, status: isActive ? 'idle' : 'loading' }),
  };
}
