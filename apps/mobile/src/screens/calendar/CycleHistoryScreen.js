import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { corners, sizes, spacing } from '../../../styles/index.js';
import { Scene } from '../../components/art/Scene.js';
import { Card } from '../../components/Card.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Header } from '../../components/Header.js';
import { Screen } from '../../components/Screen.js';
import { ScreenList } from '../../components/ScreenList.js';
import { Text } from '../../components/Text.js';
import { listCycles } from '../../domain/cycleHistory.js';
import { selectForecast } from '../../store/memberSelectors.js';
import { describeAverage } from './calendarWording.js';
import { CycleRow } from './CycleRow.js';

export function CycleHistoryScreen({ navigation }) {
  const forecast = useSelector(selectForecast);
  const cycles = useMemo(() => listCycles(forecast), [forecast]);

  return (
    <Screen header={<Header title="Your cycles" />} isScrollable={false}>
      <ScreenList
        data={cycles}
        keyExtractor={cycle => cycle.startDate}
        renderItem={({ item }) => <CycleRow cycle={item} />}
        ListHeaderComponent={cycles.length > 0 ? <AverageCard forecast={forecast} /> : null}
        ListEmptyComponent={
          <EmptyState
            title="No cycles yet"
            message="Each one runs from the first day of a period to the day before the next."
            action={{
              label: 'Add a period',
              onPress: () => navigation.navigate('EditPeriodDates'),
            }}
          />
        }
      />
    </Screen>
  );
}

function AverageCard({ forecast }) {
  const { summary, explanation } = describeAverage(forecast);
  return (
    <Card style={styles.averageCard}>
      <Scene phase="luteal" style={styles.scene} />
      <View style={styles.fill}>
        <Text role="heading" variant="heading">
          {summary}
        </Text>
        <Text variant="label" color="textMuted">
          {explanation}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  averageCard: { flexDirection: 'row', alignItems: 'center', gap: spacing.base },
  fill: { flex: 1 },
  scene: { ...corners.card, width: sizes.cover, height: sizes.cover },
});
