/** A file picker that returns `nextFile` once, and is cancelled when there is none. */
export function createFakeDocumentPicker() {
  const documentPicker = {
    nextFile: null,
    async pickFile() {
      const file = documentPicker.nextFile;
      documentPicker.nextFile = null;
      return file;
    },
  };
  return documentPicker;
}
