import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Card,
  DeleteButton,
  IconButton,
  IconLabel,
  List,
  ListRow,
  QueryView,
  Screen,
  Text,
} from '../../components';
import { useColleagueOptions } from '../../hooks/directory';
import { useHasPermission, useProfile } from '../../hooks/profile';
import { useDeleteRecognition, useRecognition, type Recognition } from '../../hooks/schoolLife';
import { useFormat } from '../../utils';
import { PrintButton } from '../print/PrintButton';
import { buildCertificateDocument } from './certificateDocument';
import { CertificatePreview } from './CertificatePreview';

interface CertificateButtonProps {
  recognition: Recognition;
  label: string;
  variant?: 'primary';
}

function CertificateButton({ recognition, ...props }: CertificateButtonProps) {
  const principals = useColleagueOptions('principal').data;
  // With several principals the signer is unknown, and the line stays without a name.
  const principalName = principals?.length === 1 ? principals[0]?.label : undefined;

  return (
    <PrintButton
      {...props}
      title={props.label}
      buildDocument={(context) => buildCertificateDocument(context, recognition, principalName)}
    />
  );
}

function RecipientList({ recognition }: { recognition: Recognition }) {
  const { t } = useTranslation();
  const { formatClass, formatFullDate } = useFormat();
  const canEdit = useHasPermission('manage_activities');
  const userId = useProfile().id;
  const deleteRecognition = useDeleteRecognition(recognition.id);
  const { title, details, date, recipients } = recognition;
  const previewedRecipient = recipients.find(({ id }) => id === userId) ?? recipients[0];

  return (
    <List
      items={recipients}
      getKey={(recipient) => recipient.id}
      getSectionTitle={() => t('recognition.recipients')}
      header={
        <>
          <CertificatePreview name={previewedRecipient?.full_name ?? ''} title={title} />
          <Card className="gap-1">
            <Text variant="heading">{title}</Text>
            {details ? <Text>{details}</Text> : null}
            <IconLabel icon={CalendarDays} label={formatFullDate(date, { withYear: true })} />
          </Card>
        </>
      }
      footer={
        canEdit && (
          <DeleteButton
            title={t('recognition.deleteTitle')}
            onDelete={deleteRecognition.mutateAsync}
          />
        )
      }
      renderItem={(recipient) => (
        <ListRow
          leading={<Avatar name={recipient.full_name} />}
          title={recipient.full_name}
          subtitle={recipient.school_class ? formatClass(recipient.school_class) : undefined}
          action={
            recipients.length > 1 && (
              <CertificateButton
                label={t('recognition.printFor', { name: recipient.full_name })}
                recognition={{ ...recognition, recipients: [recipient] }}
              />
            )
          }
        />
      )}
    />
  );
}

export function RecognitionDetailScreen({ route }: StaticScreenProps<{ recognitionId: string }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canEdit = useHasPermission('manage_activities');
  const query = useRecognition(route.params.recognitionId);
  const recognition = query.error?.isPermanent ? undefined : query.data;

  return (
    <Screen
      title={t('recognition.detailTitle')}
      actions={
        canEdit &&
        recognition && (
          <IconButton
            icon={Pencil}
            label={t('common.actions.edit')}
            onPress={() => navigation.navigate('RecognitionForm', { recognition })}
          />
        )
      }
      footer={
        recognition && (
          <CertificateButton
            variant="primary"
            label={t('recognition.print', { count: recognition.recipients.length })}
            recognition={recognition}
          />
        )
      }
    >
      <QueryView query={query}>{(data) => <RecipientList recognition={data} />}</QueryView>
    </Screen>
  );
}
