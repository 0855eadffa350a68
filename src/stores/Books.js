import {types} from 'mobx-state-tree';

export const BookStore = types.model('BookStore');
