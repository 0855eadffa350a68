export function createFakeAppearance() {
  const listeners = new Set();
  const state = {theme: 'system', systemColorScheme: 'light'};

  const getColorScheme = () =>
    state.theme === 'system' ? state.systemColorScheme : state.theme;

  function updateState(patch) {
    const previousColorScheme = getColorScheme();
    Object.assign(state, patch);
    if (getColorScheme() !== previousColorScheme) {
      listeners.forEach(listener => listener(getColorScheme()));
    }
  }

  return {
    getColorScheme,

    setTheme: theme => updateState({theme}),

    setSystemColorScheme: systemColorScheme => updateState({systemColorScheme}),

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
