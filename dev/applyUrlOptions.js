import {addSampleLibrary} from './sample/addSampleLibrary';

/** Applies the preview's URL options, which docs/development.md lists. */
export async function applyUrlOptions(services, searchParams) {
  if (searchParams.has('sample')) {
    const extraNoteCount = Number(searchParams.get('sample'));
    await addSampleLibrary(services, {extraNoteCount});
  }
  if (searchParams.has('fonts')) {
    services.fontCatalog.setMode(searchParams.get('fonts'));
  }
  if (searchParams.has('insets')) {
    const insets = searchParams.get('insets').split(',');
    const padding = insets.map(inset => `${Number(inset)}px`).join(' ');
    document.body.style.setProperty('--safe-area', padding);
  }
  services.permissions.setPhotoAccess(searchParams.get('photos') !== 'refused');
  services.writeFaults.setDiskFull(searchParams.get('disk') === 'full');
}
