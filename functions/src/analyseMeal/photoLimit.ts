import { millisecondsInDay, secondsInDay } from 'date-fns/constants';
import { RateLimiterMemory } from 'rate-limiter-flexible';

import { FREE_DAILY_PHOTO_COUNT, LOCAL_DATE_HEADER } from '../../../src/domain/api/analyseMeal';
import type { LocalDate } from '../../../src/domain/common/dates';
import { ApiError } from '../http/ApiError';
import type { Caller, EndpointRequest } from '../http/endpoint';

/** Every time zone's date is within one day of the UTC date. */
const ACCEPTED_DAY_OFFSETS = [-1, 0, 1];

/** Runs `analysePhoto` and counts it when it resolves, or throws ApiError `photo_limit_reached`. */
type PhotoLimiter = <Result>(
  request: EndpointRequest,
  analysePhoto: () => Promise<Result>,
) => Promise<Result>;

function toUtcDate(instantMs: number): LocalDate {
  return new Date(instantMs).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

/** Returns the device's date when it is within one day of UTC, and the UTC date otherwise. */
function resolveCountDate({ headers }: EndpointRequest, nowMs: number): LocalDate {
  const dates = ACCEPTED_DAY_OFFSETS.map(offset => toUtcDate(nowMs + offset * millisecondsInDay));
  return dates.find(date => date === headers[LOCAL_DATE_HEADER]) ?? toUtcDate(nowMs);
}

function hasPremiumClaim({ premiumExpiresAt }: Caller, nowMs: number): boolean {
  return typeof premiumExpiresAt === 'number' && premiumExpiresAt > nowMs;
}

export function createPhotoLimiter(getNowMs: () => number): PhotoLimiter {
  const counter = new RateLimiterMemory({
    points: FREE_DAILY_PHOTO_COUNT,
    duration: ACCEPTED_DAY_OFFSETS.length * secondsInDay,
  });

  return async (request, analysePhoto) => {
    if (hasPremiumClaim(request.caller, getNowMs())) {
      return analysePhoto();
    }
    const key = `${request.caller.uid}:${resolveCountDate(request, getNowMs())}`;
    try {
      // The point is reserved first, so concurrent requests cannot exceed the limit.
      await counter.consume(key).catch(() => {
        throw new ApiError(
          'photo_limit_reached',
          `The free tier allows ${FREE_DAILY_PHOTO_COUNT} photo analyses a day`,
        );
      });
      return await analysePhoto();
    } catch (error) {
      // A rejected consume() has also added a point.
      await counter.reward(key);
      throw error;
    }
  };
}
