import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { corners, iconSizes, sizes, spacing } from '../../../styles/index.js';
import { Scene } from '../../components/art/Scene.js';
import { CycleNoticeBanner } from '../../components/CycleNoticeBanner.js';
import { DayJournalEntries } from '../../components/DayJournalEntries.js';
import { Icon } from '../../components/Icon.js';
import { Sheet } from '../../components/Sheet.js';
import { Text } from '../../components/Text.js';
import { getDayStatus } from '../../domain/cycleForecast.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { createThemedStyles } from '../../hooks/useTheme.js';
import { selectForecast } from '../../store/memberSelectors.js';
import { DAY_STATE_DESCRIPTIONS, describeDayStatus } from './calendarWording.js';
import { DayStateShape } from './DayStateShape.js';
import { PeriodDayControls } from './PeriodDayControls.js';

export function DaySheet({ date, onClose }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const forecast = useSelector(selectForecast);
  const title = useFormatters().formatWeekdayDate(date);
  const status = getDayStatus(forecast, date);
  const isEstimatedState = status.dayState !== null && status.dayState !== 'logged';

  function openScreen(routeName, params) {
    onClose();
    navigation.navigate(routeName, params);
  }

  return (
    <Sheet isVisible label={title} onClose={onClose}>
      <View style={styles.row}>
        {status.phase ? (
          <Scene phase={status.phase} style={styles.thumbnail} />
        ) : (
          <View style={[styles.thumbnail, styles.iconThumbnail]}>
            <Icon name="calendar-clear-outline" size="lg" color="link" />
          </View>
        )}
        <View style={styles.fill}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text variant="label" color="textMuted">
            {describeDayStatus(status)}
          </Text>
        </View>
      </View>
      {isEstimatedState && (
        <View style={[styles.row, styles.estimate]}>
          <DayStateShape dayState={status.dayState} size={iconSizes.md} />
          <Text style={styles.fill}>{DAY_STATE_DESCRIPTIONS[status.dayState]}</Text>
        </View>
      )}
      <PeriodDayControls date={date} />
      <CycleNoticeBanner isOnSheet />
      <DayJournalEntries date={date} onNavigate={openScreen} />
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  estimate: { marginTop: spacing.sm },
  thumbnail: { ...corners.card, width: sizes.thumbnail, height: sizes.thumbnail },
  iconThumbnail: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.cardInset,
  },
}));
