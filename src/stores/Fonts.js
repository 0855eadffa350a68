import {types} from 'mobx-state-tree';

export const FontStore = types.model('FontStore');
