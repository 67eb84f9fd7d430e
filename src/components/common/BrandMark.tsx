import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { BRAND_MARK } from '../../constants/brandMark';
import { useTheme } from '../../hooks/useTheme';

export function BrandMark({ size }: { size: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={BRAND_MARK.cornerRadius} fill={colors.brand} />
      <Path d={BRAND_MARK.sproutPath} fill={colors.gold} />
      <Path d={BRAND_MARK.bowlPath} fill={colors.onBrand} />
    </Svg>
  );
}
