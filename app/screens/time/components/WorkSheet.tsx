import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { findWork, indexWork, type WorkChoice } from '../../../../domain';
import { EmptyState, Icon, IconCircle, Loading, Sheet, Text, Touchable } from '../../../components';
import { singleTap } from '../../../hooks/time/singleTap';
import { useWorkChoices } from '../../../hooks/time/useWork';
import { joined } from '../timeTexts';
import { SearchBox } from './SearchBox';

const RECENTS = 6;

interface WorkListProps {
  selectedTaskId?: string;
  onPick: (choice: WorkChoice) => void;
}

function WorkList({ selectedTaskId, onPick }: WorkListProps): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const [query, setQuery] = useState('');
  const choices = useWorkChoices();
  const all = choices?.all;
  const index = useMemo(() => indexWork(all ?? []), [all]);
  const { recent, others } = findWork(index, choices?.recent.slice(0, RECENTS) ?? [], query);
  const headings = new Map([
    [recent.length, t('time.work.all')],
    [0, t(recent.length > 0 ? 'time.work.recent' : 'time.work.all')],
  ]);
  const nothing = all?.length ? (
    <EmptyState icon="search" title={t('time.work.noMatch')} />
  ) : (
    <EmptyState icon="briefcase-outline" title={t('time.work.none')} hint={t('time.work.noneHint')} />
  );

  // A fixed height keeps the search box still while the list narrows.
  return (
    <View className="shrink" style={{ height: height * 0.68 }}>
      <View className="px-4 pb-1">
        <SearchBox testID="work-search" label={t('time.work.search')} value={query} onChange={setQuery} />
      </View>
      <FlatList
        data={[...recent, ...others]}
        keyExtractor={({ task }) => task.id}
        keyboardShouldPersistTaps="handled"
        windowSize={5}
        ListEmptyComponent={choices ? nothing : <Loading />}
        renderItem={({ item, index: position }) => (
          <>
            {headings.has(position) && (
              <Text variant="secondary" weight="semibold" role="heading" aria-level={3} className="px-4 pb-1 pt-3">
                {headings.get(position)}
              </Text>
            )}
            <Touchable
              testID="work-choice"
              onPress={singleTap(() => onPick(item))}
              className="flex-row items-center gap-3 px-4 py-2"
            >
              <IconCircle
                icon={position < recent.length ? 'time-outline' : 'briefcase-outline'}
                tone={position < recent.length ? 'green' : 'grey'}
                size={36}
              />
              <View className="flex-1">
                <Text weight="medium" numberOfLines={2}>
                  {item.project.name}
                </Text>
                <Text variant="secondary" numberOfLines={2}>
                  {joined(item.task.name, item.project.customerName)}
                </Text>
              </View>
              {item.task.id === selectedTaskId && <Icon name="checkmark" color="blue" />}
            </Touchable>
          </>
        )}
      />
    </View>
  );
}

/** Picks a project and its task in one tap: recents first, then all of them, with a search. */
export function WorkSheet({
  title,
  onClose,
  onPick,
  selectedTaskId,
}: WorkListProps & { title: string; onClose: () => void }): ReactElement {
  return (
    <Sheet visible title={title} scroll={false} onClose={onClose}>
      <WorkList selectedTaskId={selectedTaskId} onPick={(choice) => (onClose(), onPick(choice))} />
    </Sheet>
  );
}
