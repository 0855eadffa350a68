/** Runs in the page before the app. Lists every key read in window.readKeys. */
export function recordReadKeys() {
  window.readKeys = [];
  Object.defineProperty(window, 'preview', {
    set({services: {keyValueStore}}) {
      const {getMany} = keyValueStore;
      keyValueStore.getMany = keys => {
        window.readKeys.push(...keys);
        return getMany(keys);
      };
    },
  });
}
