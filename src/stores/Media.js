import {types} from 'mobx-state-tree';

export const MediaStore = types.model('MediaStore');
