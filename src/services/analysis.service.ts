import {
  LOCAL_DATE_HEADER,
  photoAnalysisResponseSchema,
  textAnalysisResponseSchema,
  type AnalyseMealRequest,
  type AnalyseMealResponse,
  type TextAnalysisResponse,
} from '../domain/api/analyseMeal';
import type { LocalDate } from '../domain/common/dates';
import type { Profile } from '../domain/profile/profile';

import type { Services } from './services';

type AnalysisServices = Pick<Services, 'functions' | 'deviceInfo'>;
type AnalysisProfile = Pick<Profile, 'coachId' | 'goals' | 'allergies'>;

interface PhotoInput {
  imageBase64: string;
  note: string | undefined;
  today: LocalDate;
}

/** These are the only profile fields that leave the device. */
function buildCommonFields(
  { deviceInfo }: AnalysisServices,
  { coachId, goals, allergies }: AnalysisProfile,
): AnalyseMealRequest {
  return { coachId, goals, allergies, locale: deviceInfo.getLocale() };
}

export function analysePhoto(
  services: AnalysisServices,
  { imageBase64, note, today }: PhotoInput,
  profile: AnalysisProfile,
): Promise<AnalyseMealResponse> {
  return services.functions.callFunction({
    name: 'analyseMeal',
    headers: { [LOCAL_DATE_HEADER]: today },
    body: { imageBase64, note, ...buildCommonFields(services, profile) },
    responseSchema: photoAnalysisResponseSchema,
  });
}

export function analyseIngredientLines(
  services: AnalysisServices,
  ingredientLines: readonly string[],
  profile: AnalysisProfile,
): Promise<TextAnalysisResponse> {
  return services.functions.callFunction({
    name: 'analyseMeal',
    body: { ingredientLines, ...buildCommonFields(services, profile) },
    responseSchema: textAnalysisResponseSchema,
  });
}
