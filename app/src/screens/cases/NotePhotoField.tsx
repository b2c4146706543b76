import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, FieldFrame, type FieldProps } from '../../components';
import { useMediaImage } from '../../hooks/media';
import { PhotoSheet } from '../media/PhotoSheet';
import { NotePhoto } from './NotePhoto';

/** The stored photo's key, a picked photo's URI, or neither. */
export interface PhotoValue {
  key: string | null;
  uri: string | null;
}

export const NO_PHOTO: PhotoValue = { key: null, uri: null };

export function NotePhotoField<Values extends FieldValues>(
  props: Pick<FieldProps<Values>, 'control' | 'name'>,
) {
  const { t } = useTranslation();
  const { field } = useController(props);
  const { key, uri }: PhotoValue = field.value;
  const storedImage = useMediaImage(key);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasPhoto = Boolean(uri ?? key);

  return (
    <FieldFrame label={t('cases.note.photo')} isOptional>
      {hasPhoto && <NotePhoto {...(uri ? { source: { uri } } : storedImage)} />}
      <Button
        variant="secondary"
        size="small"
        icon={hasPhoto ? Trash : ImagePlus}
        label={t(hasPhoto ? 'media.remove' : 'cases.note.addPhoto')}
        onPress={() => (hasPhoto ? field.onChange(NO_PHOTO) : setIsSheetOpen(true))}
      />
      {isSheetOpen && (
        <PhotoSheet
          title={t('cases.note.addPhoto')}
          kind="image"
          onPick={async (pickedUri) => field.onChange({ key: null, uri: pickedUri })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
