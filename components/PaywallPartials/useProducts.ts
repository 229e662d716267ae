import {useCallback, useEffect, useState} from 'react';
import {useServices} from '../../context/ServicesContext';
import type {Product} from '../../models/entitlement';
import {applyTimeout, TimeoutError} from '../../utils/timeout';

export const PRODUCTS_TIMEOUT_MS = 10_000;

type ProductsState =
  | {status: 'loading' | 'unavailable' | 'timedOut'}
  /** `products` is never empty. */
  | {status: 'ok'; products: Product[]};

export const useProducts = () => {
  const {billing} = useServices();
  const [state, setState] = useState<ProductsState>({status: 'loading'});

  const loadProducts = useCallback(async () => {
    setState({status: 'loading'});
    try {
      const products = await applyTimeout(
        billing.products(),
        PRODUCTS_TIMEOUT_MS,
      );
      setState(
        products.length > 0
          ? {status: 'ok', products}
          : {status: 'unavailable'},
      );
    } catch (error) {
      setState({
        status: error instanceof TimeoutError ? 'timedOut' : 'unavailable',
      });
    }
  }, [billing]);

  useEffect(() => {
    loadProducts();
  }, [loadProducts]);

  return {state, loadProducts};
};
