import {useNavigation} from '@react-navigation/native';
import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import ChevronUpIcon from 'lucide-react-native/icons/chevron-up';
import FilePlusIcon from 'lucide-react-native/icons/file-plus';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {isBlank} from '../../stores/editor/is_blank';
import {IconButton} from '../controls/icon_button';
import {useEditor} from '../editor/editor_context';
import {useLeaveConfirmation} from '../editor/use_leave_confirmation';
import {useStores} from '../store_context';
import {useAction} from '../use_action';

/**
 * Moves through a book in reading order. After its last page it adds a page,
 * unless that page is blank: repeated taps would add one page each.
 */
export const PageButtons = observer(function PageButtons() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {bookStore} = useStores();
  const {document} = useEditor();
  const leaveDocument = useLeaveConfirmation();
  const runAction = useAction();
  const {hasUnsavedEdits, nextPageId, previousPageId, record} = document;
  const hasContent = hasUnsavedEdits || (record && !isBlank(record));

  function openPage(pageId) {
    runAction(() =>
      leaveDocument(() => navigation.setParams({documentId: pageId})),
    );
  }

  function openNewPage() {
    runAction(() =>
      leaveDocument(async () => {
        const page = await bookStore.addPage(document.chapter.id);
        navigation.setParams({documentId: page.id});
      }),
    );
  }

  return (
    <>
      <IconButton
        icon={ChevronUpIcon}
        label={t('editor.previousPage')}
        disabled={previousPageId === null}
        onPress={() => openPage(previousPageId)}
      />
      {nextPageId === null ? (
        <IconButton
          icon={FilePlusIcon}
          label={t('editor.newPage')}
          disabled={!hasContent}
          onPress={openNewPage}
        />
      ) : (
        <IconButton
          icon={ChevronDownIcon}
          label={t('editor.nextPage')}
          onPress={() => openPage(nextPageId)}
        />
      )}
    </>
  );
});
