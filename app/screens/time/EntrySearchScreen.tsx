import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { formatDuration, sumSeconds, type TimeEntry } from '../../../domain';
import { EmptyState, Loading, Screen, Text, useBodyProps } from '../../components';
import { useEntrySearch } from '../../hooks/time/useEntrySearch';
import { useFormat } from '../../hooks/useFormat';
import { EntryCard } from './components/EntryCard';
import { EntryMenu } from './components/Menus';
import { SearchBox } from './components/SearchBox';

export function EntrySearchScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [query, setQuery] = useState('');
  const [menu, setMenu] = useState<TimeEntry | null>(null);
  const found = useEntrySearch(query);
  const isBlank = query.trim() === '';

  return (
    <Screen
      title={t('time.search.title')}
      scroll={false}
      tabs={
        <SearchBox autoFocus testID="entry-search" label={t('time.search.label')} value={query} onChange={setQuery} />
      }
    >
      <FlatList
        {...useBodyProps({ gap: 8 })}
        data={found}
        initialNumToRender={8}
        windowSize={7}
        keyboardDismissMode="on-drag"
        keyExtractor={({ id }) => id}
        ListHeaderComponent={
          found?.length ? (
            <Text variant="strong" aria-live="polite" testID="search-summary">
              {t('time.search.found', { count: found.length, duration: formatDuration(sumSeconds(found)) })}
            </Text>
          ) : null
        }
        ListEmptyComponent={
          found ? (
            <EmptyState
              icon="search"
              title={t(isBlank ? 'time.search.start' : 'time.search.none')}
              hint={t('time.search.hint')}
            />
          ) : (
            <Loading />
          )
        }
        renderItem={({ item, index }) => (
          <View className="gap-2">
            {found?.[index - 1]?.date !== item.date && (
              <Text variant="label" className="mt-2">
                {format.date(item.date, 'weekdayMedium')}
              </Text>
            )}
            <EntryCard entry={item} onMenu={setMenu} />
          </View>
        )}
      />
      {menu && <EntryMenu entry={menu} onClose={() => setMenu(null)} />}
    </Screen>
  );
}
