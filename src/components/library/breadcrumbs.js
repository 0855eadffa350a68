import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../controls/app_text';
import {Icon} from '../controls/icon';
import {Touchable} from '../controls/touchable';
import {useStores} from '../store_context';
import {useColumnStyle} from '../use_column_style';

/** The path to the current folder. Each ancestor opens when tapped. */
export const Breadcrumbs = observer(function Breadcrumbs() {
  const {t} = useTranslation();
  const {libraryListStore} = useStores();
  const columnStyle = useColumnStyle();
  const {currentPath} = libraryListStore;
  if (currentPath.length === 0) {
    return null;
  }
  const ancestors = [
    {id: null, name: t('library.allItems')},
    ...currentPath.slice(0, -1),
  ];

  return (
    <View style={[columnStyle, styles.path]}>
      {ancestors.map(({id, name}) => (
        <Touchable
          key={id}
          role="link"
          style={styles.ancestor}
          onPress={() => libraryListStore.openFolder(id)}>
          <AppText
            variant="label"
            color="accent"
            numberOfLines={1}
            style={styles.name}>
            {name}
          </AppText>
          <Icon
            isDirectional
            icon={ChevronRightIcon}
            color="secondaryText"
            size={16}
          />
        </Touchable>
      ))}
      <AppText
        variant="label"
        color="secondaryText"
        style={[styles.name, styles.current]}>
        {currentPath.at(-1).name}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  path: {
    alignItems: 'center',
    columnGap: 4,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  ancestor: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 4,
    justifyContent: 'space-between',
    maxWidth: 180,
  },
  name: {flexShrink: 1},
  current: {paddingVertical: 12},
});
