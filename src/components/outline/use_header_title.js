import {useNavigation} from '@react-navigation/native';
import {useLayoutEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getDisplayTitle} from '../record_display';

/** At this scroll offset, the first line of the title field is out of view. */
const TITLE_SCROLL_OFFSET = 40;

/**
 * Shows the title of book in the navigation header once the title field has
 * scrolled away. Returns the list's scroll handler.
 */
export function useHeaderTitle(book) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [isScrolled, setIsScrolled] = useState(false);
  const title = isScrolled ? getDisplayTitle(t, book) : '';

  useLayoutEffect(() => {
    navigation.setOptions({title});
  }, [navigation, title]);

  return function handleScroll({nativeEvent}) {
    setIsScrolled(nativeEvent.contentOffset.y > TITLE_SCROLL_OFFSET);
  };
}
