import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ChoiceCard } from '@/components/ui/ChoiceCard';
import { space } from '@/constants/theme';
import type { Product } from '@/services/billing/BillingService';

interface OfferProps {
  readonly products: readonly Product[];
  readonly withTrial: boolean;
  readonly busy: boolean;
  readonly onBuy: (productId: string) => void;
}

export function Offer({ products, withTrial, busy, onBuy }: OfferProps): ReactElement {
  const [chosenId, setChosenId] = useState<string>();
  const chosen = products.find(({ id }) => id === chosenId) ?? products[0]!;
  return (
    <>
      <View role="radiogroup" aria-label="Subscription" style={styles.products}>
        {products.map((product) => (
          <ChoiceCard
            key={product.id}
            role="radio"
            label={product.period === 'month' ? 'Monthly' : 'Yearly'}
            helper={`${product.price} a ${product.period}`}
            checked={product === chosen}
            onPress={() => setChosenId(product.id)}
          />
        ))}
      </View>
      <AppText as="caption" tone="muted" center>
        {withTrial ? `Either starts with a ${chosen.trialDays}-day free trial, one per account. ` : ''}
        This version takes no money, and nothing renews by itself.
      </AppText>
      <Button
        label={withTrial ? 'Start free trial' : 'Subscribe'}
        busy={busy}
        onPress={() => onBuy(chosen.id)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  products: { gap: space.sm },
});
