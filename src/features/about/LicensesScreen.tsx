import { useState, type ReactNode } from 'react';

import { useTranslation } from '@/i18n/useTranslation';
import { List } from '@/ui/List';
import { ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

import licenses from './licenses.json';

export function LicensesScreen(): ReactNode {
  const { t } = useTranslation();
  const [openPackage, setOpenPackage] = useState<(typeof licenses.packages)[number] | null>(null);

  return (
    <Screen body="list" title={t('about.licenses')}>
      <List
        separator="divider"
        data={licenses.packages}
        keyExtractor={({ name }) => name}
        renderItem={({ item }) => (
          <ListRow
            title={item.name}
            subtitle={item.license}
            onPress={item.paragraphIndexes.length > 0 ? () => setOpenPackage(item) : undefined}
          />
        )}
      />
      <Sheet
        visible={openPackage !== null}
        height="full"
        title={openPackage?.name ?? ''}
        subtitle={openPackage?.license}
        onClose={() => setOpenPackage(null)}
      >
        <Text variant="note" selectable>
          {openPackage?.paragraphIndexes.map((index) => licenses.paragraphs[index]).join('\n\n')}
        </Text>
      </Sheet>
    </Screen>
  );
}
