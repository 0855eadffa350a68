import {useTranslation} from 'react-i18next';
import {MAX_BACKUP_BYTES} from '../../formats/backup/backup_format';
import {formatFileSize} from '../../locales/format_file_size';
import {useServices} from '../store_context';

/** Returns chooseScope(smallerScopes), which resolves to a scope, or to null if cancelled. */
export function useScopeDialog() {
  const {t} = useTranslation();
  const {dialog} = useServices();

  function describeScope({scope, omittedCount, omittedBytes}) {
    return t(`backup.scope.${scope}Detail`, {
      count: omittedCount,
      size: formatFileSize(t, omittedBytes),
    });
  }

  return async function chooseScope(smallerScopes) {
    const choice = await dialog.showDialog({
      title: t('backup.scope.title'),
      message: [
        t('backup.scope.limit', {size: formatFileSize(t, MAX_BACKUP_BYTES)}),
        ...smallerScopes.map(describeScope),
      ].join('\n\n'),
      buttons: [
        {id: 'cancel', label: t('common.cancel'), style: 'cancel'},
        ...smallerScopes.map(({scope}) => ({
          id: scope,
          label: t(`backup.scope.${scope}`),
        })),
      ],
    });
    return choice === 'cancel' ? null : choice;
  };
}
