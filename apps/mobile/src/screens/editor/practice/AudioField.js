import { Button } from '../../../components/Button.js';
import { FieldError } from '../../../components/FieldError.js';
import { Note } from '../../../components/Note.js';
import { isValidAudioUrl } from '../../../domain/editor/practiceForm.js';
import { formatPlaybackTime } from '../../../domain/practiceTimeline.js';
import { FormTextField } from '../form/FormTextField.js';
import { useAudioPreview } from './useAudioPreview.js';

function describeSound(url, durationSec) {
  if (!url)
    return 'Without a recording, members hear the phase’s soundscape and their phone reads each step.';
  const length = durationSec ? `The recording lasts ${formatPlaybackTime(durationSec)}. ` : '';
  return `${length}The steps stretch or shrink to fit the recording.`;
}

export function AudioField({ url }) {
  const { status, durationSec, togglePlayback } = useAudioPreview(url);
  const isPlaying = status === 'playing';

  return (
    <>
      <FormTextField
        name="audioUrl"
        label="Recording address (optional)"
        placeholder="https://"
        icon="link-outline"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {url && (
        <Button
          label={isPlaying ? 'Stop' : 'Test playback'}
          icon={isPlaying ? 'stop' : 'play'}
          variant="outline"
          isLoading={status === 'loading'}
          isDisabled={!isValidAudioUrl(url)}
          onPress={togglePlayback}
        />
      )}
      <FieldError
        message={status === 'failed' ? 'That recording did not load. Check the address.' : null}
      />
      <Note icon="musical-notes-outline">{describeSound(url, durationSec)}</Note>
    </>
  );
}
