import { useEffect, useState } from 'react';
import { BackHandler } from 'react-native';
import { useDispatch } from 'react-redux';
import { DEFAULT_CYCLE_SETTINGS } from '../../domain/constants.js';
import { useSession } from '../../hooks/useSession.js';
import { completeOnboarding } from '../../store/memberEdits.js';
import { releaseSession } from '../../store/signOut.js';
import { StartDateStep } from './StartDateStep.js';
import { UsualLengthsStep } from './UsualLengthsStep.js';

export function OnboardingScreen() {
  const dispatch = useDispatch();
  const { endSession } = useSession();
  const [isOnLastStep, setIsOnLastStep] = useState(false);
  const [isSigningOut, setIsSigningOut] = useState(false);
  const [answers, setAnswers] = useState({ ...DEFAULT_CYCLE_SETTINGS, startDate: null });
  const changeAnswers = changes => setAnswers({ ...answers, ...changes });

  useEffect(() => {
    if (!isOnLastStep) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setIsOnLastStep(false);
      return true;
    });
    return () => subscription.remove();
  }, [isOnLastStep]);

  async function signOut() {
    if (isSigningOut) return;
    setIsSigningOut(true);
    await dispatch(releaseSession());
    await endSession('signedOut');
  }

  if (isOnLastStep) {
    return (
      <UsualLengthsStep
        answers={answers}
        onChange={changeAnswers}
        onFinish={() => dispatch(completeOnboarding(answers))}
        onBack={() => setIsOnLastStep(false)}
      />
    );
  }
  return (
    <StartDateStep
      startDate={answers.startDate}
      onChange={startDate => changeAnswers({ startDate })}
      onContinue={() => setIsOnLastStep(true)}
      onBack={signOut}
    />
  );
}
