/** Android's Toast.LENGTH_LONG. */
const DURATION_MS = 3500;

/** A DOM element styled by index.css, so that it appears above every modal. */
export const previewToast = {
  async showToast(text) {
    document.querySelector('.toast')?.remove();
    const element = document.createElement('div');
    element.className = 'toast';
    element.role = 'status';
    element.textContent = text;
    document.body.append(element);
    setTimeout(() => element.remove(), DURATION_MS);
  },
};
