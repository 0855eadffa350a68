import {content} from './elements';

let observer = null;

export function observeMutations(onMutations) {
  observer = new MutationObserver(onMutations);
  observer.observe(content, {
    characterData: true,
    childList: true,
    subtree: true,
  });
}

/** Returns the undelivered records. Call it after rendering to discard them. */
export function takeMutations() {
  return observer.takeRecords();
}
