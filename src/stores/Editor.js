import {types} from 'mobx-state-tree';

export const EditorStore = types.model('EditorStore');
