import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { Button, EmptyState, Loading, Screen, SectionHeading, useBodyProps } from '../../components';
import { useHolidayBook } from '../../hooks/useAbsences';
import { useRecords } from '../../hooks/useRecords';
import { useSyncControls } from '../../hooks/useSync';
import { SyncNotice } from '../sync/components/SyncNotice';
import { AccountCard } from './components/AccountCard';
import { RequestCard } from './components/RequestCard';

export function AbsencesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const body = useBodyProps({ onRefresh: useSyncControls().syncNow });
  const book = useHolidayBook();
  const requests = useRecords('absences');
  const rows = useMemo(() => {
    const standing = new Map(book?.requests.map((request) => [request.id, request]));
    return [...(requests ?? [])]
      .sort(
        (a, b) =>
          Date.parse(b.startDate) - Date.parse(a.startDate) || Date.parse(b.createdAt) - Date.parse(a.createdAt),
      )
      .map((request) => ({ request: standing.get(request.id) ?? request, isRefused: !standing.has(request.id) }));
  }, [book, requests]);

  return (
    <Screen
      title={t('absences.title')}
      scroll={false}
      footer={
        <Button
          icon="add"
          label={t('absences.form.title')}
          testID="absence-new"
          onPress={() => navigation.navigate('AbsenceForm')}
        />
      }
    >
      {book ? (
        <FlatList
          {...body}
          data={rows}
          initialNumToRender={4}
          windowSize={7}
          keyExtractor={({ request }) => request.id}
          renderItem={({ item }) => <RequestCard {...item} calendar={book.calendar} />}
          ListHeaderComponent={
            <View className="gap-4">
              <SyncNotice />
              <AccountCard book={book} />
              <SectionHeading title={t('absences.list.title')} />
            </View>
          }
          ListEmptyComponent={
            <EmptyState
              icon="sunny-outline"
              tone="violet"
              title={t('absences.list.empty')}
              hint={t('absences.list.emptyHint')}
            />
          }
        />
      ) : (
        <Loading />
      )}
    </Screen>
  );
}
