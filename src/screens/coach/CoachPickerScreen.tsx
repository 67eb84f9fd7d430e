import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CoachOptionList } from '../../components/coach/CoachOptionList';
import { AppText } from '../../components/common/AppText';
import { ScrollScreen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useNavigator } from '../../hooks/useNavigator';
import { selectProfile } from '../../store/profile/profileSlice';
import { updateProfile } from '../../store/profile/profileThunks';

export function CoachPickerScreen(): ReactElement {
  const { t } = useTranslation('coaches');
  const dispatch = useAppDispatch();
  const navigator = useNavigator();
  const selectedId = useAppSelector(state => selectProfile(state).coachId);
  return (
    <ScrollScreen header={<ScreenHeader title={t('picker.title')} />}>
      <AppText tone="textMuted" align="center">
        {t('picker.introduction')}
      </AppText>
      <CoachOptionList
        selectedId={selectedId}
        onSelect={coachId => {
          dispatch(updateProfile({ coachId }));
          navigator.goBack();
        }}
      />
    </ScrollScreen>
  );
}
