import {types} from 'mobx-state-tree';

export const ImportStore = types.model('ImportStore');
