import { Appearance } from 'react-native';

import type { SystemUi } from '../systemUi.service';

export const nativeSystemUi: SystemUi = {
  setColorScheme: scheme => Appearance.setColorScheme(scheme),
};
