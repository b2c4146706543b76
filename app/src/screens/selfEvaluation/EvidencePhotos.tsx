import { Image } from 'expo-image';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BottomSheet, DeleteButton, FieldFrame, Icon, Text, Touchable } from '../../components';
import { useMediaImage, useUploads } from '../../hooks/media';
import { useHasPermission } from '../../hooks/profile';
import { useDeleteEvidencePhoto, type Criterion } from '../../hooks/selfEvaluation';
import { PhotoSheet } from '../media/PhotoSheet';
import { UploadBanner } from '../media/UploadBanner';

const MAX_PHOTO_COUNT = 12;
const TILE_CLASS_NAME = 'aspect-square w-[31%] overflow-hidden rounded-control bg-card';

function PhotoTile({ photoKey, label }: { photoKey: string; label: string }) {
  const { t } = useTranslation();
  const canManage = useHasPermission('manage_plan');
  const image = useMediaImage(photoKey);
  const deletePhoto = useDeleteEvidencePhoto(photoKey);
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);

  return (
    <>
      <Touchable aria-label={label} className={TILE_CLASS_NAME} onPress={() => setIsOpen(true)}>
        <Image {...image} alt="" style={StyleSheet.absoluteFill} />
      </Touchable>
      <BottomSheet isOpen={isOpen} isTall title={label} onClose={closeSheet}>
        <Image {...image} alt={label} contentFit="contain" style={{ flex: 1 }} />
        {canManage && (
          <DeleteButton
            title={t('selfEvaluation.evidence.deletePhotoTitle')}
            // The sheet also closes after a failure, because it would cover the error toast.
            onDelete={() => deletePhoto.mutateAsync().finally(closeSheet)}
            onDeleted={closeSheet}
          />
        )}
      </BottomSheet>
    </>
  );
}

export function EvidencePhotos({ criterion, yearId }: { criterion: Criterion; yearId: string }) {
  const { t } = useTranslation();
  const canManage = useHasPermission('manage_plan');
  const { uploads, enqueue, discard } = useUploads('evidencePhoto', `${yearId}/${criterion.id}`);
  const [isPicking, setIsPicking] = useState(false);
  const photoKeys = criterion.photo_keys;
  const canAdd = canManage && photoKeys.length + uploads.length < MAX_PHOTO_COUNT;
  const addLabel = t('selfEvaluation.evidence.addPhoto');
  const hint = t('selfEvaluation.evidence.photoHint', { limit: MAX_PHOTO_COUNT });
  if (!canManage && photoKeys.length === 0) return null;

  return (
    <FieldFrame label={t('selfEvaluation.evidence.photos')} hint={canManage ? hint : undefined}>
      <View className="flex-row flex-wrap gap-2">
        {photoKeys.map((key, index) => (
          <PhotoTile
            key={key}
            photoKey={key}
            label={t('selfEvaluation.evidence.photo', { number: index + 1 })}
          />
        ))}
        {canAdd && (
          <Touchable
            className={`${TILE_CLASS_NAME} items-center justify-center gap-1 border border-dashed border-outline`}
            onPress={() => setIsPicking(true)}
          >
            <Icon icon={ImagePlus} tone="accent" size={24} />
            <Text variant="caption" tone="accent" align="center">
              {addLabel}
            </Text>
          </Touchable>
        )}
      </View>
      {uploads.map((upload) => (
        <UploadBanner key={upload.key} upload={upload} onDiscard={discard} />
      ))}
      {isPicking && (
        <PhotoSheet
          title={addLabel}
          kind="image"
          onPick={enqueue}
          onClose={() => setIsPicking(false)}
        />
      )}
    </FieldFrame>
  );
}
