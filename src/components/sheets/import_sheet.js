import {observer} from 'mobx-react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import {AppText} from '../controls/app_text';
import {Button} from '../controls/button';
import {ErrorText} from '../controls/error_text';
import {JobProgress} from '../controls/job_progress';
import {getErrorMessage} from '../error_message';
import {KindChoice} from '../import/kind_choice';
import {ResultCard} from '../import/result_card';
import {useStores} from '../store_context';
import {Sheet, useCloseSheet} from './sheet';

function getTitle(t, results) {
  if (results.length === 0) {
    return t('import.title');
  }
  return results.every(({error}) => error)
    ? t('import.nothingImported')
    : t('import.complete');
}

/** Opens the file picker and imports the picked files into payload.folderId. */
export const ImportSheet = observer(function ImportSheet({
  payload: {folderId},
}) {
  const {t} = useTranslation();
  const {importStore} = useStores();
  const closeSheet = useCloseSheet();
  const [results, setResults] = useState([]);
  const [pickerError, setPickerError] = useState(null);
  const {job, pendingChoice, currentFileName} = importStore;

  async function startImport() {
    setPickerError(null);
    try {
      const fileResults = await importStore.importFiles({
        folderId,
        frontMatterTitle: t('import.frontMatter'),
      });
      if (fileResults.length === 0) {
        closeSheet();
      } else {
        setResults(fileResults);
        AccessibilityInfo.announceForAccessibility(getTitle(t, fileResults));
      }
    } catch (error) {
      setPickerError(error);
    }
  }

  function renderContent() {
    if (pendingChoice) {
      return (
        <KindChoice
          choice={pendingChoice}
          onChoose={importStore.chooseKind}
          onCancel={importStore.cancelImport}
        />
      );
    }
    if (job.isRunning) {
      return (
        <JobProgress
          job={job}
          label={t('import.progress', {fileName: currentFileName})}
        />
      );
    }
    if (results.length > 0) {
      return (
        <>
          {results.map((result, index) => (
            <ResultCard key={index} result={result} />
          ))}
          <Button label={t('common.done')} onPress={() => closeSheet()} />
        </>
      );
    }
    return (
      <>
        <AppText color="secondaryText">{t('import.description')}</AppText>
        {pickerError && (
          <>
            <ErrorText message={getErrorMessage(t, pickerError)} />
            <Button label={t('common.retry')} onPress={startImport} />
          </>
        )}
      </>
    );
  }

  // iOS cannot present the picker while it presents the sheet, so it waits for onOpen.
  return (
    <Sheet
      title={getTitle(t, results)}
      isClosable={results.length > 0 || pickerError !== null}
      onOpen={startImport}>
      {renderContent()}
    </Sheet>
  );
});
