import { StyleSheet, View } from 'react-native';
import { sizes } from '../../../styles/index.js';
import { IconButton } from '../../components/IconButton.js';
import { REWIND_SEC } from '../../domain/practiceTimeline.js';
import { useIsCompact } from '../../hooks/useIsCompact.js';
import { AudioSwitch } from './AudioSwitch.js';
import { RewindIcon } from './RewindIcon.js';

export function PlayerControls({
  controller,
  playback,
  settings,
  onSettingsChange,
  buttonVariant,
}) {
  const isCompact = useIsCompact();
  const isPlaying = playback.status === 'playing';
  const isLastStep = playback.stepIndex === playback.timeline.steps.length - 1;
  const skipButtonProps = {
    variant: buttonVariant,
    size: isCompact ? sizes.control : sizes.floatingButton,
  };

  return (
    <View style={styles.row}>
      <AudioSwitch
        icon="musical-notes"
        label="Sound"
        isOn={settings.isSoundEnabled}
        onChange={isSoundEnabled => onSettingsChange({ isSoundEnabled })}
      />
      <IconButton
        label={`Back ${REWIND_SEC} seconds`}
        onPress={controller.rewind}
        {...skipButtonProps}
      >
        <RewindIcon />
      </IconButton>
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        label={isPlaying ? 'Pause' : 'Play'}
        variant="primary"
        size={isCompact ? sizes.thumbnail : sizes.playButton}
        iconSize="xl"
        onPress={isPlaying ? controller.pause : controller.play}
      />
      <IconButton
        icon={isLastStep ? 'checkmark' : 'play-skip-forward-outline'}
        label={isLastStep ? 'Finish' : 'Next step'}
        iconSize="lg"
        onPress={controller.skipStep}
        {...skipButtonProps}
      />
      {playback.hasVoiceGuide ? (
        <AudioSwitch
          icon="chatbubble-ellipses"
          label="Voice"
          isOn={settings.isVoiceEnabled}
          onChange={isVoiceEnabled => onSettingsChange({ isVoiceEnabled })}
        />
      ) : (
        <View style={styles.spacer} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    width: '100%',
    maxWidth: sizes.dialogMaxWidth,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  spacer: { width: sizes.control },
});
