import { View } from 'react-native';
import { borderWidths, corners, iconSizes, sizes, spacing } from '../../../styles/index.js';
import { Badge } from '../../components/Badge.js';
import { Card } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { Skeleton } from '../../components/Skeleton.js';
import { Text } from '../../components/Text.js';
import { formatMonthlyEquivalent, getYearlySavingPercent } from '../../domain/planPricing.js';
import { PLAN_LABELS } from '../../domain/subscriptionStatus.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { createThemedStyles } from '../../hooks/useTheme.js';

export const BILLING_PERIODS = { yearly: 'year', monthly: 'month' };
const PLAN_ORDER = Object.keys(BILLING_PERIODS);

function PlanOption({ product, savingPercent, isSelected, onPress }) {
  const styles = useStyles();
  const { locale } = useFormatters();
  const { plan, displayPrice } = product;
  const period = BILLING_PERIODS[plan];
  const monthlyPrice = plan === 'yearly' && formatMonthlyEquivalent(product, locale);
  const description = monthlyPrice ? `${monthlyPrice} a month` : `Billed each ${period}`;
  const saving = plan === 'yearly' && savingPercent && `Save ${savingPercent}%`;

  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      aria-label={[PLAN_LABELS[plan], `${displayPrice} a ${period}`, saving]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}
    >
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size="lg"
        color={isSelected ? 'link' : 'textMuted'}
      />
      <View style={[styles.wrappingRow, styles.body]}>
        <View style={styles.labels}>
          <View style={styles.wrappingRow}>
            <Text weight="semiBold">{PLAN_LABELS[plan]}</Text>
            {saving ? <Badge label={saving} tone="positive" style={styles.badge} /> : null}
          </View>
          <Text variant="label" color="textMuted">
            {description}
          </Text>
        </View>
        <Text variant="subheading">{displayPrice}</Text>
      </View>
    </Card>
  );
}

export function PlanOptions({ products, selectedPlan, onSelect }) {
  const styles = useStyles();
  const savingPercent = getYearlySavingPercent(products);
  const orderedProducts = PLAN_ORDER.flatMap(plan => products.filter(item => item.plan === plan));

  return (
    <View role="radiogroup" aria-label="Plan" style={styles.list}>
      {orderedProducts.map(product => (
        <PlanOption
          key={product.plan}
          product={product}
          savingPercent={savingPercent}
          isSelected={product.plan === selectedPlan}
          onPress={() => onSelect(product.plan)}
        />
      ))}
    </View>
  );
}

export function PlanOptionsSkeleton() {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading prices" style={styles.list}>
      {PLAN_ORDER.map(plan => (
        <Card key={plan} style={styles.option}>
          <Skeleton width={iconSizes.lg} height={iconSizes.lg} style={corners.round} />
          <View style={styles.skeletonLines}>
            <Skeleton width="40%" />
            <Skeleton width="60%" height={spacing.md} />
          </View>
          <Skeleton width={spacing.x4l} />
        </Card>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { gap: spacing.md },
  option: {
    minHeight: sizes.cover,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderWidth: borderWidths.thick,
    borderColor: colors.transparent,
  },
  selected: { borderColor: colors.link },
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  body: { flex: 1, justifyContent: 'space-between' },
  labels: { flexShrink: 1 },
  badge: { paddingVertical: spacing.xxs },
  skeletonLines: { flex: 1, gap: spacing.sm },
}));
