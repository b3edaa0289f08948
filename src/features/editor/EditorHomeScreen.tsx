import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { EditorCollection } from '@/api/editor';
import { ReviewQueueCard } from '@/features/questions/review/ReviewQueueCard';
import { useTranslation } from '@/i18n/useTranslation';
import { IconTile } from '@/ui/IconTile';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';

import { getDefinition } from './collections/definitions';

const GROUPS = [
  { key: 'reading', fill: 'info', collections: ['chapters', 'guide'] },
  { key: 'tables', fill: 'accent', collections: ['ingredients', 'standards', 'shelf-life-rules'] },
  { key: 'directory', fill: 'primary', collections: ['suppliers'] },
] as const satisfies { key: string; fill: string; collections: EditorCollection[] }[];

export function EditorHomeScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('editor.title')}>
      <ReviewQueueCard />
      {GROUPS.map(({ key, fill, collections }) => (
        <ListGroup key={key} title={t(`editor.groups.${key}`)}>
          {collections.map((collection) => (
            <ListRow
              key={collection}
              leading={<IconTile icon={getDefinition(collection).icon} fill={fill} />}
              title={t(`editor.collections.${collection}.title`)}
              subtitle={t(`editor.collections.${collection}.summary`)}
              onPress={() => router.push(`/editor/${collection}`)}
            />
          ))}
        </ListGroup>
      ))}
      <Notice message={t('editor.reachesUsers')} />
    </Screen>
  );
}
