import {observer} from 'mobx-react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {EditorCommand} from '../../editor/protocol';
import {useEditor} from '../editor/editor_context';
import {useStores} from '../store_context';
import {BarButton} from './bar_button';
import {FindField} from './find_field';

export const ReplaceRow = observer(function ReplaceRow({style}) {
  const {t} = useTranslation();
  const {matchCount} = useStores().editorStore;
  const {sendCommand} = useEditor();
  const [replacement, setReplacement] = useState('');

  return (
    <View style={style}>
      <FindField
        label={t('editor.find.replacement')}
        value={replacement}
        onChangeText={setReplacement}
      />
      <BarButton
        label={t('editor.find.replace')}
        disabled={matchCount === 0}
        onPress={() =>
          sendCommand({type: EditorCommand.REPLACE_MATCH, replacement})
        }
      />
      <BarButton
        aria-label={t('editor.find.replaceAll')}
        label={t('editor.find.all')}
        disabled={matchCount === 0}
        onPress={() =>
          sendCommand({type: EditorCommand.REPLACE_ALL_MATCHES, replacement})
        }
      />
    </View>
  );
});
