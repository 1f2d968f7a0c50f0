import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import {
  getYearlySavingPercent,
  SUBSCRIPTION_PLANS,
  type SubscriptionPlan,
  type SubscriptionProduct,
} from '@/domain/subscription';
import { RADIUS, SELECTION_BORDER_WIDTH, SPACING } from '@/theme/spacing';
import { useTheme } from '@/theme/theme';

const PLAN_NAMES: Record<SubscriptionPlan, string> = { yearly: 'Yearly', monthly: 'Monthly' };
const BILLING_PERIODS: Record<SubscriptionPlan, string> = { yearly: 'a year', monthly: 'a month' };

function formatPrice({ plan, displayPrice }: SubscriptionProduct): string {
  return `${displayPrice} ${BILLING_PERIODS[plan]}`;
}

interface PlanTileProps {
  product: SubscriptionProduct;
  savingPercent: number | null;
  isSelected: boolean;
  onPress: () => void;
}

function PlanTile({ product, savingPercent, isSelected, onPress }: PlanTileProps): ReactElement {
  const { colors } = useTheme();
  const tileColors = isSelected
    ? { backgroundColor: colors.accentSurface, borderColor: colors.accent }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <Touchable
      role="radio"
      label={`${PLAN_NAMES[product.plan]}, ${formatPrice(product)}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, tileColors]}
    >
      <View style={styles.tileHeader}>
        <Text variant="caption">{PLAN_NAMES[product.plan]}</Text>
        {savingPercent !== null && (
          <Text variant="footnoteBold" color="accent">
            Save {savingPercent}%
          </Text>
        )}
      </View>
      <Text variant="bodyBold">{formatPrice(product)}</Text>
    </Touchable>
  );
}

interface PlanPickerProps {
  products: readonly SubscriptionProduct[];
  isPurchasing: boolean;
  onPurchase: (plan: SubscriptionPlan) => void;
}

export function PlanPicker({ products, isPurchasing, onPurchase }: PlanPickerProps): ReactElement {
  const { hasLargeText } = useTheme();
  const [selectedPlan, setSelectedPlan] = useState<SubscriptionPlan>();
  const sortedProducts = SUBSCRIPTION_PLANS.flatMap((plan) =>
    products.filter((product) => product.plan === plan),
  );
  const selectedProduct = products.find(({ plan }) => plan === selectedPlan) ?? sortedProducts[0];
  if (!selectedProduct) {
    throw new Error('products must not be empty');
  }
  return (
    <>
      <View role="radiogroup" aria-label="Plan" style={[styles.tiles, !hasLargeText && styles.row]}>
        {sortedProducts.map((product) => (
          <PlanTile
            key={product.plan}
            product={product}
            savingPercent={product.plan === 'yearly' ? getYearlySavingPercent(products) : null}
            isSelected={product === selectedProduct}
            onPress={() => setSelectedPlan(product.plan)}
          />
        ))}
      </View>
      <Button
        label="Subscribe"
        isBusy={isPurchasing}
        onPress={() => onPurchase(selectedProduct.plan)}
      />
      <Text variant="footnote" color="textMuted" align="center">
        Renews automatically at {formatPrice(selectedProduct)} until you cancel.
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: SPACING.sm },
  row: { flexDirection: 'row' },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    width: '100%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADIUS.control,
    borderWidth: SELECTION_BORDER_WIDTH,
  },
  tileHeader: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
