import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { translateError } from '../../i18n';
import { Banner } from '../content/Banner';
import { Button } from '../controls/Button';
import { Screen, type ScreenProps } from '../layout/Screen';
import { ScrollBody } from '../layout/ScrollBody';
import { useConfirm } from '../overlays/ConfirmProvider';
import { useToast } from '../overlays/ToastProvider';
import { usePlatform } from '../platformContext';
import { useDiscardGuard } from './useDiscardGuard';

interface Deletion {
  /** The confirmation's question, such as "Delete this activity?". */
  title: string;
  message?: string;
  label?: string;
  successMessage?: string;
  onDelete: () => Promise<unknown>;
  /** Leaves the screen afterwards. The default goes back. */
  onDeleted?: () => void;
}

interface FormScreenProps<Input extends FieldValues, Output, Result> extends Omit<
  ScreenProps,
  'footer'
> {
  form: UseFormReturn<Input, unknown, Output>;
  /** Saves the parsed values. A rejection is shown above the button and keeps the input. */
  onSubmit: (values: Output) => Promise<Result>;
  /** Runs once the discard guard is off, so navigate here. The default goes back. */
  onSaved?: (result: Result) => void;
  submitLabel?: string;
  successMessage?: string;
  /** Adds a delete button that asks first and goes back afterwards. */
  deletion?: Deletion;
  /** For signed-out forms, where only another attempt can show that the server is back. */
  canSubmitOffline?: boolean;
}

export function FormScreen<Input extends FieldValues, Output, Result>({
  form,
  onSubmit,
  onSaved,
  submitLabel,
  successMessage,
  deletion,
  canSubmitOffline = false,
  children,
  ...screenProps
}: FormScreenProps<Input, Output, Result>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isOnline, haptics } = usePlatform();
  const toast = useToast();
  const confirm = useConfirm();
  const { isDirty, isSubmitting, submitCount, errors } = useFormState({ control: form.control });
  const [failureMessage, setFailureMessage] = useState<string>();
  const [isDeleting, setIsDeleting] = useState(false);
  const [completion, setCompletion] = useState<{ leaveScreen: () => void }>();
  const hasFieldErrors = submitCount > 0 && Object.keys(errors).length > 0;
  const errorMessage = hasFieldErrors ? t('common.form.invalid') : failureMessage;

  useDiscardGuard(isDirty);
  useEffect(() => {
    if (!isDirty) completion?.leaveScreen();
  }, [completion, isDirty]);

  async function runRequest<Value>(
    request: () => Promise<Value>,
    message: string,
    leaveScreen: (value: Value) => void,
  ) {
    setFailureMessage(undefined);
    try {
      const value = await request();
      toast.showSuccess(message);
      form.reset(form.getValues());
      setCompletion({
        leaveScreen: () => {
          setCompletion(undefined);
          leaveScreen(value);
        },
      });
    } catch (error) {
      haptics.error();
      setFailureMessage(translateError(error));
    }
  }

  const goBack = () => navigation.goBack();
  const submitForm = form.handleSubmit(
    (values) =>
      runRequest(
        () => onSubmit(values),
        successMessage ?? t('common.form.saved'),
        onSaved ?? goBack,
      ),
    () => haptics.error(),
  );

  async function deleteRecord({
    title,
    message = t('common.form.deleteMessage'),
    label = t('common.actions.delete'),
    successMessage: deletedMessage = t('common.form.deleted'),
    onDelete,
    onDeleted = goBack,
  }: Deletion) {
    if (!(await confirm({ title, message, confirmLabel: label, isDestructive: true }))) return;
    setIsDeleting(true);
    await runRequest(onDelete, deletedMessage, onDeleted);
    setIsDeleting(false);
  }

  return (
    <Screen
      {...screenProps}
      footer={
        <>
          {!isOnline && (
            <Banner tone="warning" icon={CloudOff} message={t('common.form.offline')} />
          )}
          {isOnline && errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
          <Button
            label={submitLabel ?? t('common.actions.save')}
            onPress={submitForm}
            isLoading={isSubmitting}
            disabled={!(isOnline || canSubmitOffline) || isDeleting}
          />
        </>
      }
    >
      <ScrollBody>
        {children}
        {deletion && (
          <Button
            variant="danger"
            icon={Trash}
            label={deletion.label ?? t('common.actions.delete')}
            onPress={() => deleteRecord(deletion)}
            isLoading={isDeleting}
            disabled={!isOnline || isSubmitting}
            className="mt-3"
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
