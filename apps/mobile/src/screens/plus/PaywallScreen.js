import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { contentColumn, spacing } from '../../../styles/index.js';
import { Button } from '../../components/Button.js';
import { Screen } from '../../components/Screen.js';
import { useIsCompact } from '../../hooks/useIsCompact.js';
import { useSubscriptionStatus } from '../../hooks/useSubscriptionStatus.js';
import { FeatureList } from './FeatureList.js';
import { NoticeSheet } from './NoticeSheet.js';
import { PaywallHero } from './PaywallHero.js';
import { NOTICE_MESSAGES, STATUS_MESSAGES } from './paywallMessages.js';
import { PlanOptions, PlanOptionsSkeleton } from './PlanOptions.js';
import { PurchaseAction } from './PurchaseAction.js';
import { StatusCard } from './StatusCard.js';
import { useCheckout } from './useCheckout.js';
import { useProducts } from './useProducts.js';

function getPaywallState({ isSubscribed, checkout, productStatus }) {
  if (isSubscribed && !checkout.operation) return 'subscribed';
  return ['pending', 'unconfirmed'].includes(checkout.outcome) ? checkout.outcome : productStatus;
}

/** `route.params.nextRoute` is what the member was trying to open; it follows a success. */
export function PaywallScreen({ navigation, route }) {
  const nextRoute = route.params?.nextRoute;
  const isCompact = useIsCompact();
  const { isSubscribed, detail } = useSubscriptionStatus();
  const { status: productStatus, products, reload } = useProducts();
  const checkout = useCheckout({ onSuccess: openNextRoute });
  const [chosenPlan, setChosenPlan] = useState('yearly');

  function openNextRoute() {
    if (nextRoute) navigation.replace(nextRoute.name, nextRoute.params);
    else navigation.goBack();
  }

  const state = getPaywallState({ isSubscribed, checkout, productStatus });
  const product = products.find(({ plan }) => plan === chosenPlan) ?? products[0];
  const statusMessage =
    state === 'subscribed'
      ? { icon: 'checkmark', title: 'You have Ritu Plus', message: detail }
      : STATUS_MESSAGES[state];
  const retryAction = { label: 'Try again', icon: 'refresh', onPress: reload };
  const statusAction = {
    subscribed: { label: 'Continue', onPress: openNextRoute },
    pending: { label: 'Done', onPress: navigation.goBack },
    unconfirmed: {
      ...retryAction,
      isLoading: checkout.operation === 'confirm',
      onPress: checkout.retryConfirmation,
    },
    offline: retryAction,
    unavailable: retryAction,
  }[state];

  const restoreButton = (
    <Button
      label="Restore"
      variant="text"
      isLoading={checkout.operation === 'restore'}
      onPress={checkout.restore}
    />
  );

  return (
    <Screen isEdgeToEdge contentStyle={styles.content}>
      <PaywallHero trailing={state !== 'subscribed' && restoreButton} />
      <View style={[styles.column, isCompact && styles.compactColumn]}>
        {!isCompact && <FeatureList />}
        {statusMessage ? (
          <View style={styles.offer}>
            <StatusCard {...statusMessage} />
            <Button {...statusAction} />
          </View>
        ) : (
          <View style={styles.offer}>
            {product ? (
              <PlanOptions
                products={products}
                selectedPlan={product.plan}
                onSelect={plan => !checkout.operation && setChosenPlan(plan)}
              />
            ) : (
              <PlanOptionsSkeleton />
            )}
            <PurchaseAction
              product={product}
              operation={checkout.operation}
              onPurchase={checkout.purchase}
            />
          </View>
        )}
        {isCompact && <FeatureList />}
      </View>
      <NoticeSheet notice={NOTICE_MESSAGES[checkout.outcome]} onClose={checkout.clearOutcome} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { maxWidth: '100%', paddingHorizontal: 0, paddingTop: 0, gap: 0 },
  column: { ...contentColumn, gap: spacing.lg, paddingTop: spacing.lg },
  compactColumn: { paddingTop: spacing.md },
  offer: { gap: spacing.md },
});
