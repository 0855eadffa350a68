import {observer} from 'mobx-react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {JobProgress} from '../controls/job_progress';
import {ChapterList} from '../export/chapter_list';
import {FORMAT_OPTIONS, FormatList} from '../export/format_list';
import {SubmissionSwitch} from '../export/submission_switch';
import {ScopePicker} from '../export/scope_picker';
import {useExport} from '../export/use_export';
import {getDisplayTitle} from '../record_display';
import {useStores} from '../store_context';
import {Sheet} from './sheet';

/** Exports the note or book payload.itemId. payload.chapterId is a book's current chapter, if any. */
export const ExportSheet = observer(function ExportSheet({
  payload: {itemId, chapterId: currentChapterId = null},
}) {
  const {t} = useTranslation();
  const {exportStore, libraryStore} = useStores();
  const {activeFormat, startExport} = useExport();
  const [chapterId, setChapterId] = useState(currentChapterId);
  const [isChoosingChapter, setIsChoosingChapter] = useState(false);
  const [usesSubmissionFormat, setUsesSubmissionFormat] = useState(false);
  const item = libraryStore.getRecord('items', itemId);
  const title = t('export.title', {title: getDisplayTitle(t, item)});

  function selectChapter(id) {
    setChapterId(id);
    setIsChoosingChapter(false);
  }

  if (isChoosingChapter) {
    return (
      <Sheet title={t('export.chooseChapter')} isScrollable={false}>
        <ChapterList
          bookId={itemId}
          chapterId={chapterId}
          onSelect={selectChapter}
        />
      </Sheet>
    );
  }

  if (activeFormat && exportStore.job.isRunning) {
    const formatName = FORMAT_OPTIONS[activeFormat].name;
    return (
      <Sheet title={title} isClosable={false}>
        <JobProgress
          job={exportStore.job}
          label={t('export.progress', {formatName})}
        />
      </Sheet>
    );
  }

  return (
    <Sheet title={title}>
      {item.kind === 'book' && (
        <ScopePicker
          bookId={itemId}
          chapterId={chapterId}
          currentChapterId={currentChapterId}
          onSelect={selectChapter}
          onChooseChapter={() => setIsChoosingChapter(true)}
        />
      )}
      <SubmissionSwitch
        value={usesSubmissionFormat}
        onValueChange={setUsesSubmissionFormat}
      />
      <FormatList
        disabled={activeFormat !== null}
        onSelect={format =>
          startExport({itemId, chapterId, format, usesSubmissionFormat})
        }
      />
    </Sheet>
  );
});
