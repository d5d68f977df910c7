import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { spacing } from '../../../styles/index.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { IconCircle } from '../../components/IconCircle.js';
import { LateOptionsSheet } from '../../components/LateOptionsSheet.js';
import { Text } from '../../components/Text.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { selectForecast } from '../../store/memberSelectors.js';
import { resumeTracking } from '../../store/periodLogging.js';
import { describeNextStart } from './calendarWording.js';

export function NextStartCard() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const forecast = useSelector(selectForecast);
  const [areLateOptionsVisible, setAreLateOptionsVisible] = useState(false);
  const { icon, title, subtitle, action } = describeNextStart(forecast, useFormatters());

  function runAction() {
    if (action === 'addPeriod') navigation.navigate('EditPeriodDates');
    else setAreLateOptionsVisible(true);
  }

  const buttonProps = action ? { 'aria-label': `${title}. ${subtitle}`, onPress: runAction } : {};

  return (
    <>
      <Card style={styles.card} {...buttonProps}>
        <View style={styles.row}>
          <IconCircle icon={icon} />
          <View style={styles.body}>
            <Text weight="semiBold">{title}</Text>
            {subtitle && (
              <Text variant="label" color="textMuted">
                {subtitle}
              </Text>
            )}
          </View>
          {action && <Icon name="chevron-forward" size="sm" />}
        </View>
        {forecast.isPaused && (
          <Button label="Resume" variant="outline" onPress={() => dispatch(resumeTracking())} />
        )}
      </Card>
      <LateOptionsSheet
        isVisible={areLateOptionsVisible}
        onClose={() => setAreLateOptionsVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  body: { flex: 1 },
});
