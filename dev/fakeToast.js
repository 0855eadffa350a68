export function createFakeToast() {
  const messages = [];

  return {
    messages,

    async showToast(text) {
      messages.push(text);
    },
  };
}
