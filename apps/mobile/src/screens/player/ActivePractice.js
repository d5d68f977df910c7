import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { contentColumn, phasePalettes, spacing } from '../../../styles/index.js';
import { StepStage } from '../../components/art/StepStage.js';
import { Dialog } from '../../components/Dialog.js';
import { Header } from '../../components/Header.js';
import { IconButton } from '../../components/IconButton.js';
import { Screen } from '../../components/Screen.js';
import { formatPracticeLength } from '../../domain/practiceLabels.js';
import { useBottomInset } from '../../hooks/useBottomInset.js';
import { useTheme } from '../../hooks/useTheme.js';
import { preferencesChanged, selectPreferences } from '../../store/preferencesSlice.js';
import { AudioFailureNotice } from './AudioFailureNotice.js';
import { CurrentStep } from './CurrentStep.js';
import { LeaveDialog } from './LeaveDialog.js';
import { PlayerControls } from './PlayerControls.js';
import { StepListSheet } from './StepListSheet.js';
import { StepProgress } from './StepProgress.js';

/** The player from before the first step until the last one ends. */
export function ActivePractice({ practice, phase, controller, playback }) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { scheme } = useTheme();
  const bottomInset = useBottomInset();
  const preferences = useSelector(selectPreferences);
  const [isStepListVisible, setIsStepListVisible] = useState(false);

  const changePreferences = changes => dispatch(preferencesChanged(changes));
  const { skyTop, skyBottom } = phasePalettes[phase][scheme];
  const hasSky = practice.type === 'breathing';
  const buttonVariant = hasSky ? 'scene' : 'card';

  function selectStep(stepIndex) {
    setIsStepListVisible(false);
    controller.seekToStep(stepIndex);
  }

  const header = (
    <Header
      title={practice.title}
      subtitle={formatPracticeLength(practice)}
      backType="collapse"
      buttonVariant={buttonVariant}
      trailing={
        <IconButton
          icon="list-outline"
          label="All steps"
          variant={buttonVariant}
          onPress={() => setIsStepListVisible(true)}
        />
      }
    />
  );

  return (
    <Screen
      header={header}
      isScrollable={false}
      gradient={hasSky ? [skyTop, skyBottom] : undefined}
    >
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {playback.audioStatus === 'failed' && (
          <AudioFailureNotice onRetry={controller.retryAudio} />
        )}
        <StepStage
          practice={practice}
          phase={phase}
          step={playback.step}
          breath={playback.breath}
          isAdvancing={playback.isAdvancing}
        />
        <CurrentStep
          playback={playback}
          isReadAloud={playback.hasVoiceGuide && preferences.isVoiceEnabled}
        />
      </ScrollView>
      <View style={[styles.controls, { paddingBottom: bottomInset }]}>
        <StepProgress timeline={playback.timeline} positionSec={playback.positionSec} />
        <PlayerControls
          controller={controller}
          playback={playback}
          settings={preferences}
          onSettingsChange={changePreferences}
          buttonVariant={buttonVariant}
        />
      </View>
      <StepListSheet
        isVisible={isStepListVisible}
        practice={practice}
        phase={phase}
        playback={playback}
        onSelect={selectStep}
        onClose={() => setIsStepListVisible(false)}
      />
      <Dialog
        isVisible={!preferences.hasSeenPracticeNotice}
        title="Go at your own pace"
        message="Skip anything uncomfortable, and rest whenever you like."
        confirmLabel="Begin"
        cancelLabel="Not now"
        onConfirm={() => changePreferences({ hasSeenPracticeNotice: true })}
        onCancel={navigation.goBack}
      />
      <LeaveDialog controller={controller} hasStarted={playback.status !== 'ready'} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    ...contentColumn,
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  controls: { ...contentColumn, gap: spacing.sm, paddingTop: spacing.sm },
});
