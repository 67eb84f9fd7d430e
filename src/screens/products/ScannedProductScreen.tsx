import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AllergenBanner } from '../../components/allergens/AllergenBanner';
import { Button } from '../../components/common/Button';
import { Row } from '../../components/common/Layout';
import { ScrollScreen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { Section } from '../../components/common/Section';
import { FastConflictNotice } from '../../components/fasts/FastConflictNotice';
import { MealSlotPicker } from '../../components/food/MealSlotPicker';
import { FavouriteButton } from '../../components/logFood/FavouriteButton';
import { OtherDateBadge } from '../../components/logFood/OtherDateBadge';
import { NutrientTable } from '../../components/nutrition/NutrientTable';
import { PortionEditor } from '../../components/portion/PortionEditor';
import { ProductFacts } from '../../components/products/ProductFacts';
import { ProductLabel } from '../../components/products/ProductLabel';
import { ProductSourceLinks } from '../../components/products/ProductSourceLinks';
import { listProductMeasures } from '../../domain/products/productItem';
import { useScannedFood } from '../../hooks/products/useScannedFood';
import { useRouteParams } from '../../hooks/useNavigator';

export function ScannedProductScreen(): ReactElement {
  const { t } = useTranslation(['barcode', 'logFood']);
  const params = useRouteParams<'ScannedProduct'>();
  const { date, item, product } = params;
  const { food, slot, allergenCheck, canSave, setSlot, changePortion, saveEntry } =
    useScannedFood(params);
  return (
    <ScrollScreen
      header={<ScreenHeader title={item.name} />}
      footer={
        <>
          <FavouriteButton food={food} />
          <Button fill label={t(`logFood:addTo.${slot}`)} disabled={!canSave} onPress={saveEntry} />
        </>
      }
    >
      <AllergenBanner isSingleFood check={allergenCheck} />
      <FastConflictNotice items={food.items} date={date} />
      <OtherDateBadge date={date} />
      <Row gap="md">
        <ProductFacts product={product} />
        <MealSlotPicker slot={slot} onChange={setSlot} />
      </Row>
      <PortionEditor
        item={item}
        measures={product && listProductMeasures(product)}
        date={date}
        // Opening the keyboard could scroll an allergen warning out of view.
        autoFocus={!allergenCheck.isBlocking}
        onChange={changePortion}
      />
      {product && <ProductLabel product={product} />}
      <Section title={t('product.nutrients')}>
        <NutrientTable items={food.items} />
      </Section>
      {product && <ProductSourceLinks product={product} target={{ date, slot }} />}
    </ScrollScreen>
  );
}
