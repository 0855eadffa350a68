export function createFakePermissions() {
  let isPhotoAccessGranted = true;

  const permissions = {
    openSettingsCount: 0,

    setPhotoAccess(isGranted) {
      isPhotoAccessGranted = isGranted;
    },

    requestPhotoAccess: async () => isPhotoAccessGranted,

    async openSystemSettings() {
      permissions.openSettingsCount += 1;
    },
  };
  return permissions;
}
