import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { UnitSystem } from '../domain/common/units';
import { createFormatters, type Formatters } from '../i18n/formatters';
import { selectOptionalProfile } from '../store/profile/profileSlice';

import { useAppSelector } from './useAppStore';
import { useServices } from './useServices';

/** Returns formatters for the device's locale and the profile's units and currency. */
export function useFormatters(unitsOverride?: UnitSystem): Formatters {
  const { t } = useTranslation();
  const locale = useServices().deviceInfo.getLocale();
  const units = useAppSelector(
    state => unitsOverride ?? selectOptionalProfile(state)?.units ?? 'metric',
  );
  const currency = useAppSelector(state => selectOptionalProfile(state)?.currency ?? 'USD');
  return useMemo(
    () => createFormatters({ t, locale, units, currency }),
    [t, locale, units, currency],
  );
}
