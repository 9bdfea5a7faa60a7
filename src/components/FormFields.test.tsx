import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {useForm} from 'react-hook-form';
import '../i18n';
import {PaletteProvider} from '../theme';
import {FormDateField, FormTextField, FormTimeField} from './FormFields';

function renderField(Field, {defaultValue = '', ...fieldProps} = {}) {
  const onSubmit = jest.fn();
  let form;
  function Form() {
    form = useForm({defaultValues: {field: defaultValue}});
    return (
      <Field
        control={form.control}
        name="field"
        label="Field"
        {...fieldProps}
      />
    );
  }
  render(<Form />, {wrapper: PaletteProvider});
  const submitForm = () => act(form.handleSubmit(({field}) => onSubmit(field)));
  return {onSubmit, submitForm};
}

function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

describe('FormTextField', () => {
  it('shows an alert when a required value is missing', async () => {
    const {submitForm} = renderField(FormTextField, {rules: {required: true}});
    await submitForm();
    expect(screen.getByRole('alert')).toHaveTextContent('Please fill this in.');
  });

  it('shows the message of a validate rule', async () => {
    const {submitForm} = renderField(FormTextField, {
      defaultValue: 'abc',
      rules: {validate: () => 'Too short.'},
    });
    await submitForm();
    expect(screen.getByRole('alert')).toHaveTextContent('Too short.');
  });

  it('reveals a password on request', () => {
    renderField(FormTextField, {isPassword: true});
    expect(screen.getByLabelText('Field')).toHaveProp('secureTextEntry', true);
    fireEvent.press(screen.getByRole('button', {name: 'Show password'}));
    expect(screen.getByLabelText('Field')).toHaveProp('secureTextEntry', false);
  });
});

describe('FormDateField', () => {
  it('submits an ISO date', async () => {
    const {onSubmit, submitForm} = renderField(FormDateField);
    typeText('Field, Day', '4');
    typeText('Field, Month', '3');
    typeText('Field, Year', '1968');
    await submitForm();
    expect(onSubmit).toHaveBeenCalledWith('1968-03-04');
  });

  it('does not pad a day that is being typed', () => {
    renderField(FormDateField, {defaultValue: '1968-03-20'});
    typeText('Field, Day', '1');
    expect(screen.getByLabelText('Field, Day')).toHaveDisplayValue('1');
  });

  it('rejects a date that does not exist', async () => {
    const {onSubmit, submitForm} = renderField(FormDateField, {
      defaultValue: '1968-02-20',
    });
    typeText('Field, Day', '31');
    await submitForm();
    expect(onSubmit).not.toHaveBeenCalled();
    expect(screen.getByRole('alert')).toHaveTextContent(/Check the day/);
  });
});

describe('FormTimeField', () => {
  it('submits HH:mm for digits typed without a separator', async () => {
    const {onSubmit, submitForm} = renderField(FormTimeField);
    typeText('Field', '830');
    await submitForm();
    expect(onSubmit).toHaveBeenCalledWith('08:30');
  });
});
