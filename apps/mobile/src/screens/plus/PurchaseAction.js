import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../styles/index.js';
import { Button } from '../../components/Button.js';
import { Text } from '../../components/Text.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { LegalLinks } from './LegalLinks.js';
import { BILLING_PERIODS } from './PlanOptions.js';

const PURCHASING_LABEL = 'Waiting for the store';

/** The purchase button with the renewal terms. `product` is undefined while prices load. */
export function PurchaseAction({ product, operation, onPurchase }) {
  const isPurchasing = operation === 'purchase';
  const idleLabel = product ? `Continue with ${product.plan}` : 'Continue';
  const price = product && ` at ${product.displayPrice} a ${BILLING_PERIODS[product.plan]}`;
  useAnnouncement(isPurchasing ? PURCHASING_LABEL : null);

  return (
    <View style={styles.container}>
      <Button
        label={isPurchasing ? PURCHASING_LABEL : idleLabel}
        isLoading={isPurchasing}
        isDisabled={!isPurchasing && (!product || operation !== null)}
        onPress={() => onPurchase(product.plan)}
      />
      <Text variant="caption" color="textMuted" align="center">
        Renews{price} until you cancel in your store settings.
      </Text>
      <LegalLinks />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
});
