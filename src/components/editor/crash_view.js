import noop from 'lodash/noop';
import AlertIcon from 'lucide-react-native/icons/triangle-alert';
import {observer} from 'mobx-react';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {Button} from '../controls/button';
import {EmptyState} from '../controls/empty_state';
import {useServices, useStores} from '../store_context';
import {useAction} from '../use_action';

/** Shown after a rendering error. It saves pending edits, or offers to copy them. */
export const CrashView = observer(function CrashView({onRetry}) {
  const {t} = useTranslation();
  const {editorStore} = useStores();
  const {clipboard, toast} = useServices();
  const runAction = useAction();
  const {unsavedDocuments} = editorStore;
  const hasUnsavedText = unsavedDocuments.length > 0;

  useEffect(() => {
    // After a failure the documents stay in unsavedDocuments and retry.
    editorStore.savePendingEdits().catch(noop);
  }, [editorStore]);

  async function copyUnsavedText() {
    const texts = unsavedDocuments.map(document => document.getText());
    await clipboard.copyText(texts.join('\n\n'));
    toast.showToast(t('editor.unsaved.copied'));
  }

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon={AlertIcon}
          title={t('editor.crash.title')}
          message={t(
            hasUnsavedText ? 'editor.crash.unsaved' : 'editor.crash.saved',
          )}>
          <Button label={t('common.retry')} onPress={onRetry} />
          {hasUnsavedText && (
            <Button
              variant="secondary"
              label={t('editor.unsaved.copy')}
              onPress={() => runAction(copyUnsavedText)}
            />
          )}
        </EmptyState>
      </ScrollView>
    </SafeAreaView>
  );
});

const styles = StyleSheet.create({
  screen: {flex: 1},
  content: {flexGrow: 1, justifyContent: 'center'},
});
