import { useEffect, useState } from 'react';

import type { Recipe } from '../../domain/recipes/recipe';
import { FunctionError } from '../../services/functions.service';
import { searchRecipes } from '../../services/recipes.service';
import { selectIsOnline } from '../../store/device/deviceSlice';
import { useAppSelector } from '../useAppStore';
import { useServices } from '../useServices';

const DEBOUNCE_MS = 400;

interface SearchResult {
  status: 'idle' | 'loading' | 'ready' | 'offline' | 'failed' | 'rateLimited';
  recipes: Recipe[];
}

export interface RecipeSearch extends SearchResult {
  retrySearch: () => void;
}

function buildFailure(error: unknown): SearchResult {
  const isRateLimited = error instanceof FunctionError && error.code === 'rate_limited';
  return { status: isRateLimited ? 'rateLimited' : 'failed', recipes: [] };
}

/** Searches for the trimmed `query` once typing pauses, and again when the connection returns. */
export function useRecipeSearch(query: string): RecipeSearch {
  const { functions } = useServices();
  const isOnline = useAppSelector(selectIsOnline);
  const [result, setResult] = useState<SearchResult & { query: string }>();
  const isCurrent = result?.query === query;

  useEffect(() => {
    if (query === '' || !isOnline || isCurrent) {
      return undefined;
    }
    let isCancelled = false;
    const timer = setTimeout(() => {
      void searchRecipes(functions, query)
        .then((recipes): SearchResult => ({ status: 'ready', recipes }), buildFailure)
        .then(nextResult => isCancelled || setResult({ ...nextResult, query }));
    }, DEBOUNCE_MS);
    return () => {
      isCancelled = true;
      clearTimeout(timer);
    };
  }, [functions, query, isOnline, isCurrent]);

  const retrySearch = (): void => setResult(undefined);
  if (isCurrent) {
    return { ...result, retrySearch };
  }
  const pendingStatus = isOnline ? 'loading' : 'offline';
  return { status: query === '' ? 'idle' : pendingStatus, recipes: [], retrySearch };
}
