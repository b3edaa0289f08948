import { openSettings } from 'expo-linking';
import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useTranslation } from '@/i18n/useTranslation';
import { useServices, useUserRuntime } from '@/runtime/hooks';
import { MAX_PHOTO_EDGE_PX, type PhotoResult, type PhotoSource } from '@/services/photoPicker';
import { spacing } from '@/theme';
import { AdaptiveRow } from '@/ui/AdaptiveRow';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { IconButton } from '@/ui/IconButton';
import { Notice } from '@/ui/Notice';

import { PhotoFrame } from '../PhotoFrame';

const SOURCE_ICONS = { camera: Camera, library: ImageIcon };

export function PhotoField({ disabled }: { disabled: boolean }): ReactNode {
  const { t } = useTranslation();
  const { photoPicker } = useServices();
  const { questionDraft } = useUserRuntime();
  const { base64 } = useStore(questionDraft.photo);
  const [activeSource, setActiveSource] = useState<PhotoSource>();
  const [lastStatus, setLastStatus] = useState<PhotoResult['status']>();

  async function pickPhoto(source: PhotoSource): Promise<void> {
    setActiveSource(source);
    const result = await photoPicker.pickPhoto(source, MAX_PHOTO_EDGE_PX);
    if (result.status === 'picked') questionDraft.setPhoto(result.photo.base64);
    setLastStatus(result.status);
    setActiveSource(undefined);
  }

  return (
    <>
      {/* Above the buttons, because they end the form and a notice below them would be off screen. */}
      {lastStatus === 'denied' && (
        <Notice
          tone="warning"
          message={t('questions.photo.denied')}
          action={{ label: t('questions.photo.openSettings'), onPress: () => void openSettings() }}
        />
      )}
      {lastStatus === 'failed' && <Notice tone="warning" message={t('questions.photo.failed')} />}
      <Field label={t('questions.photo.optionalLabel')} hint={t('questions.photo.privacy')}>
        {base64 ? (
          <View>
            <PhotoFrame base64={base64} />
            <View style={styles.removeButton}>
              <IconButton
                icon={Trash}
                label={t('questions.photo.remove')}
                disabled={disabled}
                onPress={() => questionDraft.setPhoto(null)}
              />
            </View>
          </View>
        ) : (
          <AdaptiveRow>
            {(['camera', 'library'] as const).map((source) => (
              <Button
                key={source}
                flex
                variant="dashed"
                icon={SOURCE_ICONS[source]}
                label={t(`questions.photo.${source}`)}
                loading={activeSource === source}
                disabled={disabled}
                onPress={() => void pickPhoto(source)}
              />
            ))}
          </AdaptiveRow>
        )}
      </Field>
    </>
  );
}

const styles = StyleSheet.create({
  removeButton: { position: 'absolute', top: spacing.sm, right: spacing.md },
});
