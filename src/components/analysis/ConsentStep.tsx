import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '../../hooks/useAppStore';
import { useNavigator } from '../../hooks/useNavigator';
import { analysisConsentChanged } from '../../store/analysis/analysisSlice';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ScrollScreen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';

import { ConsentDetails } from './ConsentDetails';

export function ConsentStep(): ReactElement {
  const { t } = useTranslation('analysis');
  const dispatch = useAppDispatch();
  const navigator = useNavigator();
  return (
    <ScrollScreen
      header={<ScreenHeader title={t('capture.title')} dismissal="close" />}
      footer={
        <>
          <Button
            fill
            variant="outline"
            label={t('consent.decline')}
            onPress={() => navigator.goBack()}
          />
          <Button
            fill
            label={t('consent.accept')}
            onPress={() => dispatch(analysisConsentChanged(true))}
          />
        </>
      }
    >
      <EmptyState illustration="locked" title={t('consent.title')} message={t('consent.message')} />
      <ConsentDetails />
    </ScrollScreen>
  );
}
