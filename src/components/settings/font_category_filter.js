import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {ChoiceChip} from '../controls/choice_chip';

const CATEGORIES = [
  'serif',
  'sans-serif',
  'monospace',
  'handwriting',
  'display',
];

/** A null selectedCategory stands for all categories. */
export function FontCategoryFilter({selectedCategory, onChange}) {
  const {t} = useTranslation();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('settings.fonts.category')}
      contentContainerStyle={styles.row}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}>
      <ChoiceChip
        label={t('settings.fonts.allCategories')}
        isChecked={selectedCategory === null}
        onPress={() => onChange(null)}
      />
      {CATEGORIES.map(category => (
        <ChoiceChip
          key={category}
          label={t(`settings.fonts.categories.${category}`)}
          isChecked={category === selectedCategory}
          onPress={() => onChange(category)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({row: {gap: 8}});
