import Eye from 'lucide-react-native/icons/eye';
import { useRef, useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { useTranslation } from '@/i18n/useTranslation';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { FormTextField } from '@/ui/FormTextField';
import { Row } from '@/ui/Row';
import { Stack } from '@/ui/Stack';

import { AddImageButton } from './AddImageButton';
import type { BoundFieldProps } from './formValues';
import { insertParagraph } from './insertParagraph';
import { MarkdownPreviewSheet } from './MarkdownPreviewSheet';

// A chapter scrolls inside the field, so that the buttons above it stay within reach.
const VISIBLE_LINE_COUNT = 12;

export function MarkdownField({
  control,
  name,
  label,
  acceptsImages,
}: BoundFieldProps & { acceptsImages?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  const source = field.value as string;
  const cursorIndex = useRef(Infinity);
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);

  function insertImage(path: string): void {
    const image = `![${t('editor.markdown.caption')}](${path})`;
    field.onChange(insertParagraph(source, cursorIndex.current, image));
  }

  return (
    <Field label={label}>
      <Stack gap="sm">
        <Row wrap>
          <Button
            variant="secondary"
            size="small"
            icon={Eye}
            label={t('editor.markdown.preview')}
            disabled={source.trim() === ''}
            onPress={() => setIsPreviewOpen(true)}
          />
          {acceptsImages && <AddImageButton onUpload={insertImage} />}
        </Row>
        <FormTextField
          control={control}
          name={name}
          accessibilityLabel={label}
          multiline
          numberOfLines={VISIBLE_LINE_COUNT}
          hint={t('editor.hints.markdown')}
          onSelectionChange={(event) => {
            cursorIndex.current = event.nativeEvent.selection.end;
          }}
        />
      </Stack>
      {isPreviewOpen && (
        <MarkdownPreviewSheet
          source={source}
          hasImages={acceptsImages}
          onClose={() => setIsPreviewOpen(false)}
        />
      )}
    </Field>
  );
}
