import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';

import { calculateLinesConfidence } from '../../domain/analysis/confidence';
import { resolveIngredientLines, type ResolvedLine } from '../../domain/ingredients/resolveLines';
import { buildAnalysedDraft, type RecipeDetails } from '../../domain/recipeImport/recipeDraft';
import { analyseIngredientLines } from '../../services/analysis.service';
import { FunctionError } from '../../services/functions.service';
import { selectHasAnalysisConsent } from '../../store/analysis/analysisSlice';
import { selectIsOnline } from '../../store/device/deviceSlice';
import { selectProfile } from '../../store/profile/profileSlice';
import { useAppSelector } from '../useAppStore';
import { useNavigator, useRouteParams } from '../useNavigator';
import { useServices } from '../useServices';

import { useRecipeDetailsForm, type RecipeDetailsForm } from './useRecipeDetailsForm';

export interface RecipeAnalysis {
  control: RecipeDetailsForm['control'];
  needsConnection: boolean;
  isAnalysing: boolean;
  consentStatus: 'asking' | 'declined' | undefined;
  /** The failure of the last request. */
  error: FunctionError | undefined;
  analyseRecipe: () => Promise<void>;
  acceptConsent: () => Promise<void>;
  declineConsent: () => void;
  estimateOnDevice: () => Promise<void>;
}

/** Analyses the recipe of the RecipeReview route, and opens the result. */
export function useRecipeAnalysis(): RecipeAnalysis {
  const { target, source } = useRouteParams<'RecipeReview'>();
  const { ingredientLines, resolvedLines, ...recipeFields } = source;
  const navigator = useNavigator();
  const services = useServices();
  const profile = useAppSelector(selectProfile);
  const isOnline = useAppSelector(selectIsOnline);
  const hasConsent = useAppSelector(selectHasAnalysisConsent);
  const { control, formState, handleSubmit } = useRecipeDetailsForm(source);
  const [consentStatus, setConsentStatus] = useState<RecipeAnalysis['consentStatus']>();
  const [error, setError] = useState<FunctionError>();

  function showResult(
    details: RecipeDetails,
    analysis: { lines: ResolvedLine[]; confidence: number },
  ): void {
    // The user can leave this screen while the request is in flight.
    if (navigator.isFocused()) {
      const draft = buildAnalysedDraft({ ...recipeFields, ...details, id: nanoid() }, analysis);
      navigator.navigate('RecipeResult', { target, draft });
    }
  }

  const requestAnalysis = handleSubmit(async details => {
    setError(undefined);
    try {
      showResult(details, await analyseIngredientLines(services, ingredientLines, profile));
    } catch (cause) {
      if (!(cause instanceof FunctionError)) {
        throw cause;
      }
      setError(cause);
    }
  });

  const analyseOnServer = hasConsent
    ? requestAnalysis
    : handleSubmit(() => setConsentStatus('asking'));

  const estimateOnDevice = handleSubmit(details => {
    const lines = resolvedLines ?? resolveIngredientLines(ingredientLines, 'recipe');
    showResult(details, { lines, confidence: calculateLinesConfidence(lines) });
  });

  return {
    control,
    needsConnection: !isOnline && !resolvedLines,
    consentStatus,
    error,
    isAnalysing: formState.isSubmitting,
    analyseRecipe: resolvedLines ? estimateOnDevice : analyseOnServer,
    acceptConsent() {
      setConsentStatus(undefined);
      return requestAnalysis();
    },
    declineConsent: () => setConsentStatus('declined'),
    estimateOnDevice,
  };
}
