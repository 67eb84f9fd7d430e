import { useEffect, useEffectEvent, useState } from 'react';

import type { ValidBarcode } from '../../domain/barcode/barcode';
import type { LogTarget } from '../../domain/diary/entryLocation';
import type { Bottle } from '../../domain/products/bottle';
import { FunctionError, type FunctionErrorCode } from '../../services/functions.service';
import { logWater } from '../../store/diary/diaryThunks';
import { resolveBarcode, type ScanResult } from '../../store/products/productThunks';
import { useAppDispatch } from '../useAppStore';
import { useNavigator } from '../useNavigator';
import { useServices } from '../useServices';

export type LookupFailure = 'offline' | 'rateLimited' | 'failed';

type LookupState =
  | { status: 'idle' }
  | { status: 'typing' }
  | { status: 'loading'; barcode: ValidBarcode }
  | { status: 'failed'; barcode: ValidBarcode; failure: LookupFailure }
  | { status: 'needsBottleSize'; bottle: Bottle };

export interface BarcodeLookup {
  state: LookupState;
  startTyping: () => void;
  startLookup: (barcode: ValidBarcode) => void;
  /** Returns to `idle` and discards the result of a running lookup. */
  resetLookup: () => void;
}

const FAILURES_BY_ERROR_CODE: Partial<Record<FunctionErrorCode, LookupFailure>> = {
  offline: 'offline',
  rate_limited: 'rateLimited',
};

function classifyError(error: unknown): LookupFailure {
  return (error instanceof FunctionError && FAILURES_BY_ERROR_CODE[error.code]) || 'failed';
}

/** Resolves a barcode and opens the screen for its result. Water of a known size is logged first. */
export function useBarcodeLookup(target: LogTarget): BarcodeLookup {
  const dispatch = useAppDispatch();
  const navigator = useNavigator();
  const { network } = useServices();
  const [state, setState] = useState<LookupState>({ status: 'idle' });

  const openResult = useEffectEvent(
    async (result: ScanResult, { digits }: ValidBarcode): Promise<LookupState> => {
      if (result.kind === 'unknown') {
        navigator.navigate('ManualEntry', { ...target, barcode: digits, isProductUnknown: true });
      } else if (result.kind === 'food') {
        navigator.navigate('ScannedProduct', { ...target, ...result.food });
      } else if (result.ml === undefined) {
        return { status: 'needsBottleSize', bottle: result.bottle };
      } else {
        const entry = await dispatch(
          logWater({ date: target.date, ml: result.ml, source: 'scan' }),
        );
        navigator.navigate('ScannedWater', { bottle: result.bottle, entry });
      }
      return { status: 'idle' };
    },
  );

  useEffect(() => {
    if (state.status !== 'loading') {
      return undefined;
    }
    const { barcode } = state;
    let isCancelled = false;
    void dispatch(resolveBarcode(barcode.key))
      .then(result => (isCancelled ? state : openResult(result, barcode)))
      .catch((error): LookupState => ({ status: 'failed', barcode, failure: classifyError(error) }))
      .then(nextState => isCancelled || setState(nextState));
    return () => {
      isCancelled = true;
    };
  }, [dispatch, state]);

  useEffect(() => {
    if (state.status !== 'failed' || state.failure !== 'offline') {
      return undefined;
    }
    return network.subscribeToStatus(isOnline => {
      if (isOnline) {
        setState({ status: 'loading', barcode: state.barcode });
      }
    });
  }, [network, state]);

  return {
    state,
    startTyping: () => setState({ status: 'typing' }),
    startLookup: barcode => setState({ status: 'loading', barcode }),
    resetLookup: () => setState({ status: 'idle' }),
  };
}
