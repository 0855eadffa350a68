import {observer} from 'mobx-react';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {ScreenList} from '../components/controls/screen_list';
import {SearchField} from '../components/controls/search_field';
import {FontCategoryFilter} from '../components/settings/font_category_filter';
import {FontCell} from '../components/settings/font_cell';
import {FontListingStatus} from '../components/settings/font_listing_status';
import {WritingSample} from '../components/settings/writing_sample';
import {useStores} from '../components/store_context';
import {useColumnStyle} from '../components/use_column_style';
import {SYSTEM_FONT_FAMILY} from '../utils/settings';

const SYSTEM_FONT = {family: SYSTEM_FONT_FAMILY};

const SAMPLE_PADDING = 26;

const renderFont = ({item}) => <FontCell metadata={item} />;

export const FontPickerScreen = observer(function FontPickerScreen() {
  const {t} = useTranslation();
  const {fontStore, settingsStore} = useStores();
  const {fontScale} = useWindowDimensions();
  const {fontSize, lineHeight} = settingsStore;
  const columnStyle = useColumnStyle();
  const listRef = useRef(null);
  const [filter, setFilter] = useState({query: '', category: null});

  useEffect(() => {
    fontStore.loadListing();
  }, [fontStore]);

  function updateFilter(patch) {
    setFilter({...filter, ...patch});
    listRef.current.scrollToOffset({offset: 0, animated: false});
  }

  const families = fontStore.filterFamilies(filter);
  const isFiltered = filter.query !== '' || filter.category !== null;

  return (
    <>
      <View style={[columnStyle, styles.header]}>
        <WritingSample
          text={t('settings.sample.line')}
          height={fontScale * fontSize * lineHeight + SAMPLE_PADDING}
        />
        <SearchField
          label={t('settings.fonts.search')}
          value={filter.query}
          onChangeText={query => updateFilter({query})}
        />
      </View>
      <ScreenList
        ref={listRef}
        data={isFiltered ? families : [SYSTEM_FONT, ...families]}
        keyExtractor={({family}) => family}
        renderItem={renderFont}
        ListHeaderComponent={
          <View style={[columnStyle, styles.categories]}>
            <FontCategoryFilter
              selectedCategory={filter.category}
              onChange={category => updateFilter({category})}
            />
          </View>
        }
        ListFooterComponent={
          <FontListingStatus hasMatches={families.length > 0} />
        }
      />
    </>
  );
});

const styles = StyleSheet.create({
  header: {gap: 12, paddingBottom: 12},
  categories: {paddingBottom: 8},
});
