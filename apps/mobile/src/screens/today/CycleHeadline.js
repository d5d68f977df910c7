import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { sizes, spacing } from '../../../styles/index.js';
import { Icon } from '../../components/Icon.js';
import { LateOptionsSheet } from '../../components/LateOptionsSheet.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { useIsCompact } from '../../hooks/useIsCompact.js';
import { selectForecast } from '../../store/memberSelectors.js';
import { selectTodayStatus } from '../../store/todaySelectors.js';
import { getCycleHeadline } from './todayWording.js';

export function CycleHeadline() {
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const [areLateOptionsVisible, setAreLateOptionsVisible] = useState(false);
  const { title, subtitle, action } = getCycleHeadline(
    useSelector(selectForecast),
    useSelector(selectTodayStatus)
  );

  function runAction() {
    if (action === 'addPeriod') navigation.navigate('EditPeriodDates');
    else setAreLateOptionsVisible(true);
  }

  const titleText = (
    <Text role="heading" variant={isCompact ? 'heading' : 'title'} align="center">
      {title}
    </Text>
  );

  return (
    <>
      {action ? (
        <Touchable aria-label={`${title}. ${subtitle}`} onPress={runAction} style={styles.headline}>
          {titleText}
          <View style={styles.actionLine}>
            <Text variant="label" weight="semiBold" align="center" style={styles.actionText}>
              {subtitle}
            </Text>
            <Icon name="chevron-forward" size="sm" />
          </View>
        </Touchable>
      ) : (
        <View style={styles.headline}>
          {titleText}
          <Text variant="label" color="textMuted" align="center">
            {subtitle}
          </Text>
        </View>
      )}
      <LateOptionsSheet
        isVisible={areLateOptionsVisible}
        onClose={() => setAreLateOptionsVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  headline: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    alignItems: 'center',
    gap: spacing.xxs,
  },
  actionLine: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  actionText: { flexShrink: 1 },
});
