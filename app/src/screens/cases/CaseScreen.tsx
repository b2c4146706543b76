import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import FolderCheck from 'lucide-react-native/icons/folder-check';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  IconButton,
  QueryView,
  Screen,
  ScrollBody,
  SectionHeader,
  useConfirm,
  useIsOnline,
  useToast,
} from '../../components';
import { useCase, useReopenCase } from '../../hooks/counselling';
import type { Schemas } from '../../services/api/types';
import { CaseChips } from './CaseChips';
import { StudentHero } from './StudentHero';
import { TimelineNote } from './TimelineNote';

function CaseFooter({ counsellingCase }: { counsellingCase: Schemas['CaseDetail'] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const reopenCase = useReopenCase(counsellingCase.id);

  async function confirmReopening() {
    if (await confirm({ title: t('cases.reopenQuestion'), confirmLabel: t('cases.reopen') })) {
      reopenCase.mutate(undefined, { onError: toast.showError });
    }
  }

  return counsellingCase.closed_at ? (
    <Button
      variant="secondary"
      icon={RotateCcw}
      label={t('cases.reopen')}
      disabled={!isOnline}
      isLoading={reopenCase.isPending}
      onPress={confirmReopening}
    />
  ) : (
    <Button
      icon={NotebookPen}
      label={t('cases.note.add')}
      disabled={!isOnline}
      onPress={() => navigation.navigate('AddCaseNote', { caseId: counsellingCase.id })}
    />
  );
}

export function CaseScreen({ route }: StaticScreenProps<{ caseId: string }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useCase(route.params.caseId);
  const counsellingCase = query.error?.isPermanent ? undefined : query.data;

  return (
    <Screen
      title={t('cases.details')}
      actions={
        counsellingCase?.closed_at === null && (
          <IconButton
            icon={Pencil}
            label={t('cases.edit')}
            onPress={() => navigation.navigate('EditCase', { counsellingCase })}
          />
        )
      }
      footer={counsellingCase && <CaseFooter counsellingCase={counsellingCase} />}
    >
      <QueryView query={query}>
        {(data) => (
          <ScrollBody onRefresh={query.refetch}>
            <StudentHero student={data.student} title={data.topic}>
              <CaseChips counsellingCase={data} />
            </StudentHero>
            <SectionHeader title={t('cases.timeline')} />
            <View>
              {data.notes.map((note, index) => (
                <TimelineNote key={note.id} note={note} isLast={index === data.notes.length - 1} />
              ))}
            </View>
            {!data.closed_at && (
              <Button
                variant="secondary"
                icon={FolderCheck}
                label={t('cases.close')}
                onPress={() => navigation.navigate('CloseCase', { counsellingCase: data })}
              />
            )}
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
