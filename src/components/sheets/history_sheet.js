import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {formatDateTime} from '../../locales/format_time';
import {VersionList} from '../history/version_list';
import {VersionPreview} from '../history/version_preview';
import {Sheet} from './sheet';

/** Lists, previews and restores the versions of payload.documentId. */
export function HistorySheet({payload: {documentId}}) {
  const {t, i18n} = useTranslation();
  const [version, setVersion] = useState(null);

  if (version) {
    return (
      <Sheet
        isScrollable={false}
        title={formatDateTime(version.createdAt, i18n.language)}>
        <VersionPreview version={version} onBack={() => setVersion(null)} />
      </Sheet>
    );
  }
  return (
    <Sheet title={t('history.title')}>
      <VersionList documentId={documentId} onSelect={setVersion} />
    </Sheet>
  );
}
