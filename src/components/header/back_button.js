import {useNavigation} from '@react-navigation/native';
import ArrowLeftIcon from 'lucide-react-native/icons/arrow-left';
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {IconButton} from '../controls/icon_button';

export function BackButton() {
  const {t} = useTranslation();
  const navigation = useNavigation();

  function goBack() {
    // The second tap of a double tap arrives when this screen is already closing.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <IconButton
      isDirectional
      icon={Platform.OS === 'ios' ? ChevronLeftIcon : ArrowLeftIcon}
      label={t('common.back')}
      onPress={goBack}
    />
  );
}
