import {types} from 'mobx-state-tree';

export const BackupStore = types.model('BackupStore');
