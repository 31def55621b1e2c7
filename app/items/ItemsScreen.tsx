import { useCallback, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useData } from '@/app/AppContext';
import type { ScreenProps } from '@/app/routes';
import { BackButton } from '@/app/shared/BackButton';
import { Button, IconButton } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen, screenStyles } from '@/components/common/Screen';
import { ScreenTitle } from '@/components/common/ScreenTitle';
import { ScrollPage } from '@/components/common/ScrollPage';
import { SearchField } from '@/components/common/SearchField';
import { useScrollReset } from '@/components/common/useScrollReset';
import { EmptyHooks } from '@/components/illustrations/EmptyHooks';
import { Magnifier } from '@/components/illustrations/Magnifier';
import { formatCount, formatNumber } from '@/domain/formatting';
import type { CheckItem, TimingType } from '@/domain/item';
import { filterItems } from '@/domain/search';

import { FilterChips } from './FilterChips';
import { ItemList } from './ItemList';
import { buildItemRows, type ItemListRow } from './itemRows';
import { useSearchWarmUp } from './useSearchWarmUp';

function describeCount(matchCount: number, itemCount: number): string | undefined {
  if (itemCount === 0) return undefined;
  const total = formatCount(itemCount, 'item');
  return matchCount === itemCount ? total : `${formatNumber(matchCount)} of ${total}`;
}

export function ItemsScreen({ navigation, route }: ScreenProps<'Items'>): ReactElement {
  const items = useData((state) => state.items);
  const [query, setQuery] = useState('');
  const [timingType, setTimingType] = useState<TimingType | null>(null);
  // The field and the chips update first, and the list follows in a render that typing can interrupt.
  const listQuery = useDeferredValue(query);
  const listType = useDeferredValue(timingType);
  const matches = useMemo(
    () => filterItems(items, listQuery, listType),
    [items, listQuery, listType],
  );
  const rows = useMemo(() => buildItemRows(matches), [matches]);
  const listRef = useScrollReset<ItemListRow>(`${listType}/${listQuery}`);
  useSearchWarmUp(items);

  const editItem = useCallback(
    (item: CheckItem) => navigation.navigate('ItemEditor', { itemId: item.id }),
    [navigation],
  );

  function addItem(): void {
    navigation.navigate('ItemEditor');
  }

  function clearFilters(): void {
    setQuery('');
    setTimingType(null);
  }

  const title = <ScreenTitle title="Items" detail={describeCount(matches.length, items.length)} />;
  const emptyState =
    items.length === 0 ? (
      <EmptyState
        illustration={<EmptyHooks />}
        title="No items yet"
        message="Keys, the gas, the bins on Tuesday. Add each one once and it appears on the right days."
      >
        <Button label="Add item" glyph="plus" variant="primary" onPress={addItem} />
      </EmptyState>
    ) : (
      <EmptyState
        illustration={<Magnifier />}
        title="No matches"
        message="No item fits this search and filter."
      >
        <Button label="Clear search and filter" onPress={clearFilters} />
      </EmptyState>
    );

  return (
    <Screen
      bottomBar={
        <>
          <FilterChips selectedType={timingType} onSelect={setTimingType} />
          <View style={screenStyles.controlRow}>
            <BackButton />
            <SearchField
              label="Search items"
              value={query}
              onChangeText={setQuery}
              autoFocus={route.params?.focusesSearch}
            />
            <IconButton label="New item" glyph="plus" variant="primary" onPress={addItem} />
          </View>
        </>
      }
    >
      {rows.length > 0 ? (
        <ItemList ref={listRef} header={title} rows={rows} query={listQuery} onEdit={editItem} />
      ) : (
        <ScrollPage>
          {title}
          {emptyState}
        </ScrollPage>
      )}
    </Screen>
  );
}
