import RotateCwIcon from 'lucide-react-native/icons/rotate-cw';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStyles} from '../../theme/theme_context';
import {CARD_RADIUS} from '../../theme/tokens';
import {AppText} from '../controls/app_text';
import {ErrorText} from '../controls/error_text';
import {IconButton} from '../controls/icon_button';
import {getErrorMessage} from '../error_message';
import {useAction} from '../use_action';
import {useEditor} from './editor_context';
import {TEXT_COLUMN_STYLE} from './text_column_style';

/** Stays visible from a failed save until a save succeeds. */
export const SaveErrorBanner = observer(function SaveErrorBanner() {
  const {t} = useTranslation();
  const {document} = useEditor();
  const styles = useStyles(createStyles);
  const runAction = useAction();
  if (!document.saveError) {
    return null;
  }

  return (
    <View style={TEXT_COLUMN_STYLE}>
      <View style={styles.banner}>
        <View style={styles.text}>
          <ErrorText
            message={getErrorMessage(t, document.saveError)}
            style={styles.error}
          />
          <AppText variant="caption" color="secondaryText">
            {t('editor.unsaved.notice')}
          </AppText>
        </View>
        <IconButton
          icon={RotateCwIcon}
          color="accent"
          label={t('common.retry')}
          onPress={() => runAction(document.saveEdits)}
        />
      </View>
    </View>
  );
});

const createStyles = colors =>
  StyleSheet.create({
    banner: {
      alignItems: 'center',
      borderColor: colors.danger,
      borderRadius: CARD_RADIUS,
      borderWidth: 1,
      flexDirection: 'row',
      marginBottom: 4,
      padding: 4,
      paddingStart: 12,
    },
    text: {flex: 1},
    error: {fontWeight: '600'},
  });
