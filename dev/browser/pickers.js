function createPickedFile(file) {
  return {
    uri: URL.createObjectURL(file),
    fileName: file.name,
    mimeType: file.type || "application/octet-stream",
    sizeBytes: file.size,
  };
}

function openFileInput(mimeTypes, selectionLimit) {
  const input = document.createElement("input");
  input.type = "file";
  input.accept = mimeTypes.join(",");
  input.multiple = selectionLimit > 1;
  input.hidden = true;
  document.body.append(input);

  return new Promise((resolve) => {
    function resolveSelection() {
      const files = Array.from(input.files).slice(0, selectionLimit).map(createPickedFile);
      input.remove();
      resolve({ status: files.length > 0 ? "picked" : "cancelled", files });
    }
    input.addEventListener("change", resolveSelection);
    input.addEventListener("cancel", resolveSelection);
    input.click();
  });
}

export const pickers = {
  /** Blocking the camera in the browser's site settings reproduces a denied permission. */
  async takePhoto() {
    const permission = await navigator.permissions.query({ name: "camera" });
    return permission.state === "denied"
      ? { status: "denied", files: [] }
      : openFileInput(["image/*"], 1);
  },
  pickPhotos: (selectionLimit) => openFileInput(["image/*"], selectionLimit),
  pickDocuments: (mimeTypes, { isMultiple = true } = {}) =>
    openFileInput(mimeTypes, isMultiple ? Infinity : 1),
  getPendingFiles: async () => [],
  deletePickedFile: async (uri) => URL.revokeObjectURL(uri),
  async openSystemSettings() {
    window.alert("On a phone this opens Settings. Here, allow the camera in the site settings.");
  },
};
