import type { ProfileForm } from '../../../hooks/profile/useProfileForm';

export interface FieldsProps {
  form: ProfileForm;
}
