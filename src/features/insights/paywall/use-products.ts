import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import type { SubscriptionProduct } from '@/domain/subscription';

import type { StoreFailure } from '../entitlement/entitlement-service';
import { useEntitlementService } from '../entitlement/use-entitlement-service';

interface ProductsQuery {
  products: SubscriptionProduct[] | StoreFailure | 'loading';
  retry: () => void;
}

/** Fetches the store's prices each time the paywall comes to the front. */
export function useProducts(): ProductsQuery {
  const service = useEntitlementService();
  const [products, setProducts] = useState<ProductsQuery['products']>('loading');
  const fetchProducts = useCallback(() => {
    setProducts((current) => (Array.isArray(current) ? current : 'loading'));
    void service.fetchProducts().then(setProducts);
  }, [service]);
  useFocusEffect(fetchProducts);
  return { products, retry: fetchProducts };
}
