import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import {useTranslation} from 'react-i18next';
import {getErrorMessage} from '../error_message';
import {ICONS_BY_KIND} from '../record_display';
import {FileCard} from './file_card';

function listDetails(t, {items, chapterCount, wordCount, omissions}) {
  const separator = t('common.listSeparator');
  const counts = [
    t(`common.counts.${items[0].kind}`, {count: items.length}),
    chapterCount > 0 && t('common.counts.chapter', {count: chapterCount}),
    t('common.counts.word', {count: wordCount}),
  ];
  const omissionLabels = Object.entries(omissions).map(([kind, count]) =>
    t(`import.omissions.${kind}`, {count}),
  );
  return [
    counts.filter(Boolean).join(separator),
    omissionLabels.length > 0 &&
      t('import.leftOut', {omissions: omissionLabels.join(separator)}),
  ].filter(Boolean);
}

/** Shows what one file became and what was left out, or why it failed. */
export function ResultCard({result}) {
  const {t} = useTranslation();
  const {fileName, error, items} = result;
  return error ? (
    <FileCard
      isError
      icon={CircleAlertIcon}
      title={fileName}
      details={[getErrorMessage(t, error)]}
    />
  ) : (
    <FileCard
      icon={ICONS_BY_KIND[items[0].kind]}
      title={fileName}
      details={listDetails(t, result)}
    />
  );
}
