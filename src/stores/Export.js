import {types} from 'mobx-state-tree';

export const ExportStore = types.model('ExportStore');
