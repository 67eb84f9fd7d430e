import iconFont from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import { loadAsync } from 'expo-font';

import boldFont from '../../assets/fonts/Literata-Bold.ttf';
import italicFont from '../../assets/fonts/Literata-Italic.ttf';
import regularFont from '../../assets/fonts/Literata-Regular.ttf';
import semiboldFont from '../../assets/fonts/Literata-SemiBold.ttf';
import { FONT_FAMILIES } from '../../src/constants/typography';

/** Loads the fonts that the native projects bundle as assets. */
export function loadFonts(): Promise<void> {
  return loadAsync({
    [FONT_FAMILIES.regular]: regularFont,
    [FONT_FAMILIES.italic]: italicFont,
    [FONT_FAMILIES.semibold]: semiboldFont,
    [FONT_FAMILIES.bold]: boldFont,
    MaterialDesignIcons: iconFont,
  });
}
