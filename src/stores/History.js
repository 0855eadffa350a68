import {types} from 'mobx-state-tree';

export const HistoryStore = types.model('HistoryStore');
