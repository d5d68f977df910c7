import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { corners, sizes, spacing } from '../../../styles/index.js';
import { Scene } from '../../components/art/Scene.js';
import { Card } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { Text } from '../../components/Text.js';
import { useSession } from '../../hooks/useSession.js';
import { useSubscriptionStatus } from '../../hooks/useSubscriptionStatus.js';
import { selectTodayPhase } from '../../store/todaySelectors.js';

export function AccountCard() {
  const navigation = useNavigation();
  const { user } = useSession();
  const phase = useSelector(selectTodayPhase);
  const { summary } = useSubscriptionStatus();

  return (
    <Card
      aria-label={`${user.email}, ${summary}`}
      accessibilityHint="Opens your plan"
      onPress={() => navigation.navigate('Subscription')}
      style={styles.card}
    >
      <Scene phase={phase} style={styles.scene} />
      <View style={styles.text}>
        <Text weight="semiBold" numberOfLines={1} ellipsizeMode="middle">
          {user.email}
        </Text>
        <Text variant="label" color="textMuted">
          {summary}
        </Text>
      </View>
      <Icon name="chevron-forward" size="sm" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  scene: { ...corners.round, width: sizes.floatingButton, height: sizes.floatingButton },
  text: { flex: 1 },
});
