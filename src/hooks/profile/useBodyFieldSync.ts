import { parseNumberInput } from '../../domain/common/numberInput';
import {
  convertFromKg,
  convertToCm,
  convertToFeetAndInches,
  convertToKg,
} from '../../domain/common/units';
import { useFormatters } from '../useFormatters';
import { useServices } from '../useServices';

import type { ProfileForm } from './useProfileForm';

type BodyFieldName = 'weightKg' | 'weightLb' | 'heightCm' | 'heightFeet' | 'heightInches';

interface BodyFieldSync {
  syncFromKg: () => void;
  syncFromLb: () => void;
  syncFromCm: () => void;
  syncFromFeetAndInches: () => void;
}

/** Returns functions that convert an edited measurement into the fields of the other unit system. */
export function useBodyFieldSync(form: ProfileForm): BodyFieldSync {
  const locale = useServices().deviceInfo.getLocale();
  const { formatInputNumber } = useFormatters();

  /** Returns NaN when the field holds no number. */
  function readField(name: BodyFieldName): number {
    const result = parseNumberInput(form.getValues(name), locale);
    return result.isValid ? result.value : NaN;
  }

  function writeField(name: BodyFieldName, value: number, decimalCount = 0): void {
    form.setValue(name, Number.isNaN(value) ? '' : formatInputNumber(value, decimalCount), {
      shouldDirty: true,
    });
  }

  return {
    syncFromKg: () => writeField('weightLb', convertFromKg(readField('weightKg'), 'imperial'), 1),
    syncFromLb: () => writeField('weightKg', convertToKg(readField('weightLb'), 'imperial'), 1),
    syncFromCm() {
      const { feet, inches } = convertToFeetAndInches(readField('heightCm'));
      writeField('heightFeet', feet);
      writeField('heightInches', inches);
    },
    syncFromFeetAndInches: () =>
      writeField(
        'heightCm',
        convertToCm({ feet: readField('heightFeet'), inches: readField('heightInches') || 0 }),
      ),
  };
}
