import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, SectionHeader } from '../../../components';
import type { Exam } from '../../../services/exams/scoring';
import { AnswerRow } from './AnswerRow';
import { SheetPhoto, type PhotoSource } from './SheetPhoto';
import type { useAnswerEdits } from './useAnswerEdits';

interface AnswerListProps {
  exam: Exam;
  edits: ReturnType<typeof useAnswerEdits>;
  photo: PhotoSource;
}

export function AnswerList({ exam, edits, photo }: AnswerListProps) {
  const { t } = useTranslation();
  const [isPhotoOpen, setIsPhotoOpen] = useState(false);
  const photoAction = { label: t('exams.review.viewPhoto'), onPress: () => setIsPhotoOpen(true) };

  return (
    <>
      <SectionHeader
        title={t('exams.review.answers')}
        action={photo.source ? photoAction : undefined}
      />
      <ListCard>
        {exam.questions.map(({ id, correct }, index) => (
          <AnswerRow
            key={id}
            index={index}
            answer={edits.answers[index] ?? null}
            correctIndex={correct}
            flag={edits.flags.find((flag) => flag.index === index)}
            onSelect={exam.can_edit ? edits.selectOption : undefined}
          />
        ))}
      </ListCard>
      {isPhotoOpen && <SheetPhoto photo={photo} onClose={() => setIsPhotoOpen(false)} />}
    </>
  );
}
