import { useSelector } from 'react-redux';
import { spacing } from '../../../styles/index.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Note } from '../../components/Note.js';
import { Stepper } from '../../components/Stepper.js';
import { CYCLE_LENGTH_RANGE, PERIOD_LENGTH_RANGE } from '../../domain/constants.js';
import { listOnboardingDates } from '../../domain/onboarding.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { selectToday } from '../../store/deviceSlice.js';
import { OnboardingFrame } from './OnboardingFrame.js';

export function UsualLengthsStep({ answers, onChange, onFinish, onBack }) {
  const footer = (
    <>
      <Note icon="leaf-outline" style={{ marginBottom: spacing.xs }}>
        Ritu is a companion for your practice. It is not a medical tool.
      </Note>
      <Button label="Begin" onPress={onFinish} />
    </>
  );

  return (
    <OnboardingFrame
      stepNumber={2}
      phase="ovulatory"
      title="What is usual for you?"
      description="A rough guess is fine. Ritu learns as you log."
      onBack={onBack}
      footer={footer}
    >
      <Card>
        <Stepper
          label="Cycle length"
          description="Days, start to start"
          value={answers.avgCycleLength}
          onChange={avgCycleLength => onChange({ avgCycleLength })}
          {...CYCLE_LENGTH_RANGE}
        />
      </Card>
      <Card>
        <Stepper
          label="Period length"
          description="Days"
          value={answers.avgPeriodLength}
          onChange={avgPeriodLength => onChange({ avgPeriodLength })}
          {...PERIOD_LENGTH_RANGE}
        />
      </Card>
      {answers.startDate && <LoggedDatesNote {...answers} />}
    </OnboardingFrame>
  );
}

function LoggedDatesNote({ startDate, avgPeriodLength }) {
  const { formatDayMonth } = useFormatters();
  const today = useSelector(selectToday);
  const endDate = listOnboardingDates({ startDate, avgPeriodLength, today }).at(-1);
  const datesText =
    endDate === startDate
      ? `${formatDayMonth(startDate)} as a period day`
      : `${formatDayMonth(startDate)} to ${formatDayMonth(endDate)} as period days`;

  return (
    <Note icon="water-outline">We will log {datesText}. You can change this in Calendar.</Note>
  );
}
