import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOffline } from '../../hooks/data/useOffline';
import type { RemotePages } from '../../hooks/data/useRemote';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/tokens';
import { Button } from './Button';
import { PullToRefresh } from './PullToRefresh';
import { RemoteStandIn } from './RemoteView';

interface Props<Item> extends Pick<
  FlashListProps<Item>,
  'renderItem' | 'keyExtractor' | 'getItemType'
> {
  pages: RemotePages<Item>;
  empty: ReactElement;
  /** Scrolls away with the list. */
  header?: ReactElement;
}

/** A long list with its states, for a screen whose `scroll` is false. */
export function PagedList<Item>({
  pages,
  empty,
  header,
  ...list
}: Props<Item>): ReactNode {
  const { t } = useTranslation();
  const offline = useOffline();
  return (
    <FlashList
      {...list}
      data={pages.data}
      contentContainerStyle={layout.content}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<PullToRefresh refresh={pages.refresh} />}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={
        pages.data ? (
          empty
        ) : (
          <RemoteStandIn remote={pages} skeleton={{ rows: 7 }} />
        )
      }
      ListFooterComponentStyle={styles.footer}
      ListFooterComponent={
        pages.hasMore ? (
          <Button
            label={t('common.loadMore')}
            variant="secondary"
            busy={pages.loadingMore}
            disabled={offline}
            onPress={pages.loadMore}
          />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.lg },
  footer: { paddingTop: spacing.lg },
});
