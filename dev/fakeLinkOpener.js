export function createFakeLinkOpener() {
  const openedUrls = [];

  return {
    openedUrls,

    async openUrl(url) {
      openedUrls.push(url);
    },
  };
}
