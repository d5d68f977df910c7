import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { DatePicker } from '../../components/DatePicker.js';
import { formatCount } from '../../domain/labels.js';
import { getStartDateRange, MAX_START_AGE_DAYS } from '../../domain/onboarding.js';
import { selectToday } from '../../store/deviceSlice.js';
import { selectPeriodDates } from '../../store/memberSelectors.js';
import { OnboardingFrame } from './OnboardingFrame.js';

export function StartDateStep({ startDate, onChange, onContinue, onBack }) {
  const navigation = useNavigation();
  const today = useSelector(selectToday);
  const importedDayCount = useSelector(selectPeriodDates).length;

  return (
    <OnboardingFrame
      stepNumber={1}
      title="When did your last period start?"
      description={`Choose its first day, within the last ${MAX_START_AGE_DAYS} days.`}
      onBack={onBack}
      footer={
        <Button
          label="Continue"
          isDisabled={!startDate && importedDayCount === 0}
          onPress={onContinue}
        />
      }
    >
      {importedDayCount > 0 && (
        <Banner
          icon="checkmark-circle-outline"
          title={`${formatCount(importedDayCount, 'period day')} imported`}
          message="Choose a date only if a later period is missing."
        />
      )}
      <Card>
        <DatePicker
          value={startDate}
          onChange={date => onChange(date === startDate ? null : date)}
          {...getStartDateRange(today)}
        />
      </Card>
      <Button
        label="Import from another app"
        icon="download-outline"
        variant="text"
        onPress={() => navigation.navigate('Import')}
      />
    </OnboardingFrame>
  );
}
