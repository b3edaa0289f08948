import { useMutation } from '@tanstack/react-query';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactNode } from 'react';

import { uploadChapterImage } from '@/api/editor';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useTranslation } from '@/i18n/useTranslation';
import { useServices, useUserRuntime } from '@/runtime/hooks';
import { MAX_PHOTO_EDGE_PX } from '@/services/photoPicker';
import { Button } from '@/ui/Button';
import { useToast } from '@/ui/useToast';

export function AddImageButton({ onUpload }: { onUpload: (path: string) => void }): ReactNode {
  const { t } = useTranslation();
  const { photoPicker } = useServices();
  const { api } = useUserRuntime();
  const showErrorToast = useErrorToast();
  const showToast = useToast();
  const showError = (message: string): void => showToast({ message, tone: 'danger' });

  // These callbacks come from the latest render, so `onUpload` sees text typed during the upload.
  const upload = useMutation({
    mutationFn: (base64: string) => uploadChapterImage(api, base64),
    onSuccess: (image) => {
      onUpload(image.path);
      showToast({ message: t('editor.markdown.imageAdded') });
    },
    onError: showErrorToast,
  });

  async function pickImage(): Promise<void> {
    const result = await photoPicker.pickPhoto('library', MAX_PHOTO_EDGE_PX);
    if (result.status === 'picked') upload.mutate(result.photo.base64);
    if (result.status === 'denied') showError(t('editor.markdown.photosDenied'));
    if (result.status === 'failed') showError(t('errors.invalid_image'));
  }

  return (
    <Button
      variant="secondary"
      size="small"
      icon={ImagePlus}
      label={t('editor.markdown.addImage')}
      loading={upload.isPending}
      onPress={pickImage}
    />
  );
}
