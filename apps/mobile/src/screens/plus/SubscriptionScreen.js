import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { spacing } from '../../../styles/index.js';
import { Scene } from '../../components/art/Scene.js';
import { Badge } from '../../components/Badge.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { ErrorState } from '../../components/ErrorState.js';
import { Header } from '../../components/Header.js';
import { Icon } from '../../components/Icon.js';
import { ListGroup } from '../../components/ListGroup.js';
import { ListRow } from '../../components/ListRow.js';
import { Screen } from '../../components/Screen.js';
import { SkeletonList } from '../../components/Skeleton.js';
import { Text } from '../../components/Text.js';
import { PLAN_LABELS, STORES } from '../../domain/subscriptionStatus.js';
import { useAdapters } from '../../hooks/useAdapters.js';
import { useSubscriptionStatus } from '../../hooks/useSubscriptionStatus.js';
import { useToast } from '../../hooks/useToast.js';
import { selectEntitlement, selectHasCapability } from '../../store/entitlementSlice.js';
import { refreshRemoteData } from '../../store/remoteData.js';
import { selectRefreshError } from '../../store/statusSlice.js';
import { PLUS_FEATURES } from './plusFeatures.js';

// The widest crop that still shows the whole sun.
const SCENE_ASPECT_RATIO = 2.4;

function FeatureRow({ feature: { capability, icon, title, statusTitle = title } }) {
  const isOpen = useSelector(state => selectHasCapability(state, capability));
  const badge = isOpen
    ? { label: 'Open', icon: 'checkmark', tone: 'positive' }
    : { label: 'Locked', icon: 'lock-closed', tone: 'muted' };
  return <ListRow icon={icon} title={statusTitle} trailing={<Badge {...badge} />} />;
}

function PlanCard({ plan, status: { isSubscribed, title, detail } }) {
  return (
    <Card style={styles.planCard}>
      <Scene phase={isSubscribed ? 'luteal' : 'follicular'} style={styles.scene} />
      <View style={styles.planBody}>
        <View style={styles.titleRow}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {isSubscribed && <Badge label={PLAN_LABELS[plan]} />}
        </View>
        <Text color="textMuted">{detail}</Text>
      </View>
    </Card>
  );
}

function ManageGroup({ store }) {
  const { linking } = useAdapters();
  const showToast = useToast();

  function openStore() {
    const message = `You can manage your plan from your account in ${store.name}.`;
    linking.openUrl(store.manageUrl).catch(() => showToast({ message }));
  }

  return (
    <ListGroup footnote="Changes, cancellations and refunds are all made in the store.">
      <ListRow
        role="link"
        icon="card-outline"
        title={`Manage in ${store.name}`}
        trailing={<Icon name="open-outline" size="sm" />}
        onPress={openStore}
      />
    </ListGroup>
  );
}

export function SubscriptionScreen({ navigation }) {
  const dispatch = useDispatch();
  const entitlement = useSelector(selectEntitlement);
  const refreshError = useSelector(selectRefreshError);
  const status = useSubscriptionStatus();
  const header = <Header title="Your plan" />;

  if (!entitlement) {
    return (
      <Screen header={header}>
        {refreshError ? (
          <ErrorState error={refreshError} onRetry={() => dispatch(refreshRemoteData())} />
        ) : (
          <SkeletonList rowCount={2} label="Loading your plan" />
        )}
      </Screen>
    );
  }

  const store = STORES[entitlement.source];
  const footer = !status.isSubscribed && (
    <Button label="See Ritu Plus" onPress={() => navigation.navigate('Paywall')} />
  );
  return (
    <Screen header={header} footer={footer}>
      <PlanCard plan={entitlement.plan} status={status} />
      <ListGroup title="Ritu Plus includes">
        {PLUS_FEATURES.map(feature => (
          <FeatureRow key={feature.capability} feature={feature} />
        ))}
      </ListGroup>
      {store && <ManageGroup store={store} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  planCard: { padding: 0, overflow: 'hidden' },
  scene: { aspectRatio: SCENE_ASPECT_RATIO },
  planBody: { gap: spacing.xs, padding: spacing.base },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
