import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Button, ProgressBar, Text, useHaptics, useIsOnline } from '../../../components';
import { SCAN_STEPS, useSheetScanner } from '../../../hooks/useSheetScanner';
import type { CameraHandle } from '../../../services/device/camera';
import { countGraded, type Exam } from '../../../services/exams/scoring';
import { useFormat } from '../../../utils';
import { CameraScreen } from '../../camera/CameraScreen';
import { ExamLoader } from '../ExamLoader';
import { GradingProgress } from '../GradingProgress';
import { SaveNotice } from './SaveNotice';

const A4_ASPECT_RATIO = 210 / 297;

/** Mounted only while the camera runs, so `onUnmount` reports that it stopped. */
function SheetGuide({ onUnmount }: { onUnmount: () => void }) {
  const { t } = useTranslation();

  useEffect(() => onUnmount, [onUnmount]);

  return (
    <View className="flex-1 items-center gap-2 pb-3">
      <View
        className="max-w-full flex-1 rounded-card border-2 border-dashed border-accent"
        style={{ aspectRatio: A4_ASPECT_RATIO }}
      />
      <Text variant="caption" align="center" className="rounded-full bg-backdrop px-3 py-1">
        {t('exams.scan.guide')}
      </Text>
    </View>
  );
}

function ScanNotice({ exam }: { exam: Exam }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { graded, total } = countGraded(exam);
  const onPress = () => navigation.navigate('Exam', { examId: exam.id }, { pop: true });

  if (!isOnline) return <SaveNotice />;
  if (!exam.is_printed) {
    const action = { label: t('common.actions.print'), onPress };
    return <Banner message={t('exams.scan.notPrinted')} action={action} />;
  }
  if (graded === 0 || graded < total) return null;
  const action = { label: t('exams.scan.showResults'), onPress };
  return <Banner tone="success" title={t('exams.scan.finished')} action={action} />;
}

function ExamScanner({ exam }: { exam: Exam }) {
  const { t } = useTranslation();
  const { formatList, formatShortClass } = useFormat();
  const navigation = useNavigation();
  const haptics = useHaptics();
  const cameraRef = useRef<CameraHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const { scanSheet, step, rejection } = useSheetScanner(exam);
  const markReady = useCallback(() => setIsReady(true), []);
  const markStopped = useCallback(() => setIsReady(false), []);

  function captureSheet() {
    if (!cameraRef.current) return;
    scanSheet(cameraRef.current, {
      onError: () => haptics.error(),
      onSuccess(scan) {
        if (scan.rejection !== null) return haptics.error();
        haptics.success();
        navigation.navigate('ExamReview', { examId: exam.id, scan });
      },
    });
  }

  const label = step ? t(`exams.scan.steps.${step}`) : t('exams.scan.capture');

  return (
    <CameraScreen
      ref={cameraRef}
      onReady={markReady}
      title={t('exams.scan.title')}
      subtitle={formatList([exam.title, formatShortClass(exam.school_class)])}
      deniedMessage={t('exams.scan.denied')}
      panel={
        <>
          {rejection ? (
            <Banner
              tone="danger"
              title={t('exams.scan.rejected')}
              message={t(`exams.scan.advice.${rejection}`)}
            />
          ) : (
            <ScanNotice exam={exam} />
          )}
          {step ? (
            <View className="min-h-8 justify-end">
              <ProgressBar
                label={label}
                progress={(SCAN_STEPS.indexOf(step) + 1) / (SCAN_STEPS.length + 1)}
              />
            </View>
          ) : (
            <GradingProgress {...countGraded(exam)} />
          )}
          <Button
            icon={Camera}
            label={label}
            isLoading={step !== null}
            disabled={!isReady}
            onPress={captureSheet}
          />
        </>
      }
    >
      <SheetGuide onUnmount={markStopped} />
    </CameraScreen>
  );
}

export function ExamScanScreen({ route }: StaticScreenProps<{ examId: string }>) {
  const { t } = useTranslation();

  return (
    <ExamLoader examId={route.params.examId} title={t('exams.scan.title')}>
      {(exam) => <ExamScanner exam={exam} />}
    </ExamLoader>
  );
}
