import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { ILLUSTRATION_SVGS } from '../../data/generated/illustrations';
import type { IllustrationName } from '../../data/illustrationNames';

interface IllustrationProps {
  name: IllustrationName;
  size: number;
}

export const Illustration = memo(function Illustration({
  name,
  size,
}: IllustrationProps): ReactElement {
  return (
    <View aria-hidden>
      <SvgXml xml={ILLUSTRATION_SVGS[name]} width={size} height={size} />
    </View>
  );
});
