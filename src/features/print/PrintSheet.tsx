import { useMutation } from '@tanstack/react-query';
import FileText from 'lucide-react-native/icons/file-text';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Printer from 'lucide-react-native/icons/printer';
import { useState, type ReactNode } from 'react';

import { ReferenceDataNotice } from '@/features/reference/ReferenceDataNotice';
import { useFormatter } from '@/hooks/useFormatter';
import { useReferenceData } from '@/hooks/useReferenceData';
import { useTranslation } from '@/i18n/useTranslation';
import { useServices, useSettings } from '@/runtime/hooks';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Notice } from '@/ui/Notice';
import { Sheet } from '@/ui/Sheet';
import { SwitchRow } from '@/ui/SwitchRow';

import { loadFontStyles, PAGE_STYLES } from './pageStyles';
import type { DocumentContext, PrintDocument } from './printDocument';
import { renderHtml } from './renderHtml';
import { renderText } from './renderText';

const OUTPUTS = [
  { name: 'print', icon: Printer },
  { name: 'sharePdf', icon: FileText },
  { name: 'shareText', icon: MessageSquareText },
] as const;

type OutputName = (typeof OUTPUTS)[number]['name'];

interface PrintSheetProps {
  subtitle: string;
  createDocument: (context: DocumentContext, includeCosts: boolean) => PrintDocument;
  onClose: () => void;
}

/** Prints or shares any document. Mount it to open it, so that costs start switched off. */
export function PrintSheet({ subtitle, createDocument, onClose }: PrintSheetProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { language } = useSettings();
  const { now, printing } = useServices();
  const { data: referenceData, status, retry } = useReferenceData();
  const [includeCosts, setIncludeCosts] = useState(false);

  async function sendDocument(output: OutputName, document: PrintDocument): Promise<void> {
    const page = {
      language,
      appName: t('common.appName'),
      date: formatter.formatDate(now()),
      disclaimer: `${t('common.disclaimerLine')} ${t('print.disclaimer')}`,
    };
    if (output === 'shareText') return printing.shareText(renderText(document, page));

    const html = renderHtml(document, page, (await loadFontStyles(printing)) + PAGE_STYLES);
    return output === 'print' ? printing.printHtml(html) : printing.sharePdf(html, document.title);
  }

  const sending = useMutation({
    networkMode: 'always',
    mutationFn: (request: { output: OutputName; document: PrintDocument }) =>
      sendDocument(request.output, request.document),
    onSuccess: onClose,
  });
  const pendingOutput = sending.isPending ? sending.variables.output : null;

  return (
    <Sheet
      visible
      title={t('print.title')}
      subtitle={subtitle}
      onClose={onClose}
      footer={sending.isError && <Notice tone="danger" message={t('print.failed')} />}
    >
      {referenceData ? (
        <>
          <ListGroup>
            <SwitchRow
              title={t('print.includeCosts')}
              subtitle={t('print.includeCostsHint')}
              value={includeCosts}
              onChange={setIncludeCosts}
            />
          </ListGroup>
          <ListGroup>
            {OUTPUTS.map(({ name, icon }) => (
              <ListRow
                key={name}
                icon={icon}
                title={t(`print.${name}`)}
                subtitle={name === pendingOutput ? t('print.preparing') : t(`print.${name}Hint`)}
                disabled={sending.isPending}
                onPress={() => {
                  const context = { t, formatter, language, referenceData };
                  sending.mutate({ output: name, document: createDocument(context, includeCosts) });
                }}
              />
            ))}
          </ListGroup>
        </>
      ) : (
        <ReferenceDataNotice status={status} retry={retry} />
      )}
    </Sheet>
  );
}
