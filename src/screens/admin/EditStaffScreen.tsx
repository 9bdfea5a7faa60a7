import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {NewStaff} from '../../api/staff';
import {showConfirmationToast} from '../../components';
import {useUpdateStaff} from '../../hooks/staff';
import type {ScreenProps} from '../../types/routes';
import {StaffForm} from './StaffForm';

export function EditStaffScreen({
  navigation,
  route,
}: ScreenProps<'EditStaff'>): ReactElement {
  const {t} = useTranslation(['admin', 'common']);
  const {userId, ...defaultValues} = route.params;
  const update = useUpdateStaff(userId);

  function saveChanges(values: NewStaff, allowLeave: () => void): void {
    update.mutate(values, {
      onSuccess: () => {
        showConfirmationToast(t('saved'));
        allowLeave();
        navigation.goBack();
      },
    });
  }

  return (
    <StaffForm
      title={t('edit.title')}
      submitLabel={t('common:actions.save')}
      defaultValues={defaultValues}
      mutation={update}
      onSubmit={saveChanges}
    />
  );
}
