import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BookCover } from '@/components/ui/book-cover';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { MIN_TOUCH_TARGET, spacing } from '@/constants/layout';
import { useOpenSearch } from '@/features/catalog/hooks/use-open-search';
import { useIsShortScreen } from '@/hooks/use-is-short-screen';
import type { ItemDetail } from '@/lib/api-types.generated';
import { splitTitle } from '@/utils/titles';

export function ItemHero({ item }: { item: ItemDetail }): ReactElement {
  const openSearch = useOpenSearch();
  const isShortScreen = useIsShortScreen();
  const [isAuthorListExpanded, setIsAuthorListExpanded] = useState(false);
  const { mainTitle, subtitle } = splitTitle(item.title);
  const authors = [...new Set([...item.authors, ...item.originalAuthors])];
  const collapsedAuthorCount = isShortScreen && authors.length > 2 ? 1 : 2;
  const visibleAuthors = isAuthorListExpanded ? authors : authors.slice(0, collapsedAuthorCount);

  return (
    <View style={styles.hero}>
      <BookCover
        itemId={item.id}
        title={item.originalTitle ?? item.title}
        author={item.originalAuthors[0] ?? item.authors[0]}
        size={isShortScreen ? 'medium' : 'large'}
      />
      <View style={styles.titles}>
        <Text role="heading" variant="heading" isCentered selectable>
          {mainTitle}
        </Text>
        {subtitle !== null && (
          <Text color="secondaryText" isCentered selectable>
            {subtitle}
          </Text>
        )}
        {item.originalTitle !== null && (
          <Text variant="cardTitle" isCentered selectable>
            {item.originalTitle}
          </Text>
        )}
      </View>
      <View style={styles.authors}>
        {visibleAuthors.map((author) => (
          <Button
            key={author}
            label={author}
            accessibilityHint="Searches for this author"
            variant="plain"
            size="small"
            style={styles.author}
            onPress={() => openSearch(author, 'author')}
          />
        ))}
        {authors.length > visibleAuthors.length && (
          <Button
            label={`+${authors.length - visibleAuthors.length}`}
            aria-label={`Show all ${authors.length} authors`}
            variant="plain"
            size="small"
            style={styles.author}
            onPress={() => setIsAuthorListExpanded(true)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', paddingTop: spacing.xl, marginBottom: -spacing.xs },
  titles: { alignSelf: 'stretch', gap: 4, marginTop: spacing.lg },
  authors: {
    alignSelf: 'stretch',
    minHeight: spacing.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
  },
  author: { minWidth: MIN_TOUCH_TARGET, maxWidth: '100%', paddingHorizontal: 8 },
});
