import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { ScreenProps } from '@/app/routes';
import { BackButton } from '@/app/shared/BackButton';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen, screenStyles } from '@/components/common/Screen';
import { ScreenTitle } from '@/components/common/ScreenTitle';
import { ScrollPage } from '@/components/common/ScrollPage';
import { SearchField } from '@/components/common/SearchField';
import { SectionLabel } from '@/components/common/Section';
import { useColumnCount } from '@/components/common/useColumnCount';
import { useScrollReset } from '@/components/common/useScrollReset';
import { VirtualList } from '@/components/common/VirtualList';
import { Magnifier } from '@/components/illustrations/Magnifier';
import { filterIcons, getItemIcon } from '@/constants/icons';
import { formatCount } from '@/domain/formatting';

import { IconLine } from './IconLine';
import { buildIconRows, type IconRow } from './iconRows';

const MAX_COLUMN_COUNT = 8;
const MIN_COLUMN_WIDTH = 54;

export function IconPickerScreen({ navigation, route }: ScreenProps<'IconPicker'>): ReactElement {
  const [query, setQuery] = useState('');
  const listRef = useScrollReset<IconRow>(query);
  const columnCount = useColumnCount(MAX_COLUMN_COUNT, MIN_COLUMN_WIDTH);
  const icons = useMemo(() => filterIcons(query), [query]);
  const rows = useMemo(() => buildIconRows(icons, columnCount), [icons, columnCount]);
  const selectedId = getItemIcon(route.params.iconId).id;
  const title = <ScreenTitle title="Choose icon" detail={formatCount(icons.length, 'icon')} />;

  function selectIcon(iconId: string): void {
    navigation.popTo('ItemEditor', { iconId }, { merge: true });
  }

  return (
    <Screen
      bottomBar={
        <View style={screenStyles.controlRow}>
          <BackButton />
          <SearchField label="Search icons" value={query} onChangeText={setQuery} />
        </View>
      }
    >
      {rows.length > 0 ? (
        <VirtualList
          ref={listRef}
          data={rows}
          ListHeaderComponent={title}
          renderItem={({ item: row }) =>
            row.type === 'section' ? (
              <SectionLabel text={row.category} />
            ) : (
              <IconLine
                icons={row.icons}
                columnCount={columnCount}
                selectedId={selectedId}
                onSelect={selectIcon}
              />
            )
          }
        />
      ) : (
        <ScrollPage>
          {title}
          <EmptyState
            illustration={<Magnifier />}
            title="No matches"
            message="Try a simpler word, such as “keys”, “bin” or “pet”."
          >
            <Button label="Clear search" onPress={() => setQuery('')} />
          </EmptyState>
        </ScrollPage>
      )}
    </Screen>
  );
}
