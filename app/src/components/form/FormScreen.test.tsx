import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { z } from 'zod';

import { FormScreen, NumberField, SelectField, TextField, useZodForm } from '..';
import { renderComponent } from '../../../test/renderComponent';
import { fieldRules } from '../../utils';

const schema = z.object({
  title: fieldRules.name,
  score: fieldRules.optionalNumber(),
  teacher: fieldRules.optionalSelection,
});
const options = ['أحمد', 'بدر', 'تركي', 'ثامر', 'جابر', 'حسن', 'خالد', 'سعد', 'علي'].map(
  (label, index) => ({ label, value: `id-${index}` }),
);
const Stack = createNativeStackNavigator();
const navigationRef = createNavigationContainerRef<{ Start: undefined; Form: undefined }>();
const save = jest.fn();
const deleteRecord = jest.fn();

function ExampleForm() {
  const form = useZodForm(schema, { title: '', score: '', teacher: '' });
  return (
    <FormScreen
      title="Example"
      form={form}
      onSubmit={save}
      deletion={{ title: 'Delete?', onDelete: deleteRecord }}
    >
      <TextField control={form.control} name="title" label="Title" />
      <NumberField control={form.control} name="score" label="Score" />
      <SelectField control={form.control} name="teacher" label="Teacher" options={options} />
    </FormScreen>
  );
}

function renderForm(renderOptions = {}) {
  renderComponent(
    <NavigationContainer
      ref={navigationRef}
      initialState={{ index: 1, routes: [{ name: 'Start' }, { name: 'Form' }] }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Start">{() => null}</Stack.Screen>
        <Stack.Screen name="Form" component={ExampleForm} />
      </Stack.Navigator>
    </NavigationContainer>,
    renderOptions,
  );
}

const typeText = (label: string, text: string) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
const pressButton = (name: string) =>
  act(async () => {
    fireEvent.press(screen.getByRole('button', { name }));
  });
const getRouteName = () => navigationRef.getCurrentRoute()?.name;

beforeEach(() => {
  save.mockReset();
  deleteRecord.mockReset();
});

test('saving sends parsed values and goes back without asking', async () => {
  renderForm();
  await typeText('Title', ' Quiz ');
  await typeText('Score', '٧٫٥');

  await pressButton('حفظ');

  expect(save).toHaveBeenCalledWith({ title: 'Quiz', score: 7.5, teacher: null });
  await waitFor(() => expect(getRouteName()).toBe('Start'));
});

test('an invalid field shows its error and blocks saving', async () => {
  renderForm();

  await pressButton('حفظ');

  expect(screen.getByText('هذا الحقل مطلوب')).toBeOnTheScreen();
  expect(save).not.toHaveBeenCalled();
});

test('a failed save is shown and keeps the input', async () => {
  save.mockRejectedValue({ code: 'forbidden' });
  renderForm();
  await typeText('Title', 'Quiz');

  await pressButton('حفظ');

  expect(screen.getByText('هذا الإجراء خارج صلاحياتك.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Quiz');
});

test('saving is disabled offline', () => {
  renderForm({ isOnline: false });

  expect(screen.getByRole('button', { name: 'حفظ' })).toBeDisabled();
});

test.each([
  ['متابعة التعديل', 'Form'],
  ['تجاهل', 'Start'],
])('leaving with changes asks first: "%s" ends on %s', async (answer, expected) => {
  renderForm();
  await typeText('Title', 'Quiz');

  await pressButton('رجوع');
  await pressButton(answer);

  expect(getRouteName()).toBe(expected);
});

test('cancelling a deletion deletes nothing', async () => {
  renderForm();

  await pressButton('حذف');
  await pressButton('إلغاء');

  expect(deleteRecord).not.toHaveBeenCalled();
});

test('a long select list is searched without hamza', async () => {
  renderForm();
  await pressButton('Teacher');

  await typeText('بحث', 'احمد');
  await act(async () => fireEvent.press(screen.getByRole('radio')));

  expect(screen.getByRole('button', { name: 'Teacher: أحمد' })).toBeOnTheScreen();
});
