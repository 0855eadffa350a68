import {types} from 'mobx-state-tree';

export const SearchStore = types
  .model('SearchStore', {query: ''})
  .actions(self => ({
    setQuery(query) {
      self.query = query;
    },
    prepareIndex() {},
  }));
