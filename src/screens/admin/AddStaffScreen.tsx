import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Card, FocusedHeading, ScrollScreen} from '../../components';
import {useAddStaff} from '../../hooks/staff';
import type {ScreenProps} from '../../types/routes';
import {IssuedCodeCard} from '../activationCode/IssuedCodeCard';
import {StaffForm} from './StaffForm';

export function AddStaffScreen({
  navigation,
}: ScreenProps<'AddStaff'>): ReactElement {
  const {t} = useTranslation(['admin', 'common']);
  const addition = useAddStaff();
  if (addition.data) {
    const {account, issuedCode} = addition.data;
    return (
      <ScrollScreen
        title={t('add.title')}
        onBack={navigation.goBack}
        footer={
          <Button
            label={t('common:actions.done')}
            onPress={navigation.goBack}
          />
        }>
        <Card>
          <FocusedHeading title={t('add.done', {name: account.displayName})} />
          <IssuedCodeCard issuedCode={issuedCode} isStaff />
        </Card>
      </ScrollScreen>
    );
  }
  return (
    <StaffForm
      title={t('add.title')}
      submitLabel={t('add.submit')}
      defaultValues={{displayName: '', role: 'assistant'}}
      mutation={addition}
      onSubmit={values => addition.mutate(values)}
    />
  );
}
