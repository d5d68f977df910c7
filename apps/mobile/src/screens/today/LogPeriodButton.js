import { useSelector } from 'react-redux';
import { Button } from '../../components/Button.js';
import { usePeriodLogging } from '../../hooks/usePeriodLogging.js';
import { selectToday } from '../../store/deviceSlice.js';
import { selectTodayStatus } from '../../store/todaySelectors.js';

export function LogPeriodButton() {
  const { setPeriodDay } = usePeriodLogging();
  const today = useSelector(selectToday);
  const isLogged = useSelector(selectTodayStatus).dayState === 'logged';

  return (
    <Button
      label={isLogged ? 'Period logged' : 'Log period'}
      accessibilityHint={isLogged ? 'Removes today as a period day' : undefined}
      icon={isLogged ? 'checkmark' : 'water-outline'}
      variant={isLogged ? 'logged' : 'outline'}
      onPress={() => setPeriodDay({ date: today, isLogged: !isLogged })}
    />
  );
}
