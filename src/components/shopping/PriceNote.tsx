import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PRICE_BASIS_MONTH } from '../../data/groceries/referencePrices';
import { CURRENCY_PRICE_FACTORS } from '../../domain/shopping/prices';
import { useAppSelector } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { selectProfile } from '../../store/profile/profileSlice';
import { AppText } from '../common/AppText';

export function PriceNote(): ReactElement {
  const { t } = useTranslation('shopping');
  const { formatDate, formatNumber } = useFormatters();
  const currency = useAppSelector(state => selectProfile(state).currency);
  const month = formatDate(`${PRICE_BASIS_MONTH}-01`, 'monthYear');
  const factor = formatNumber(CURRENCY_PRICE_FACTORS[currency], 2);
  return (
    <AppText variant="caption" tone="textMuted" align="center">
      {currency === 'USD'
        ? t('priceNote', { month })
        : t('convertedPriceNote', { month, factor, currency })}
    </AppText>
  );
}
