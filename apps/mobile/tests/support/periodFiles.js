import { readFileSync } from 'node:fs';
import path from 'node:path';

export function readImportFixture(fileName) {
  return readFileSync(path.join(__dirname, '../fixtures/periodImport', fileName), 'utf8');
}

/** Makes the fake document picker return a file with `text` next, and returns the file's URI. */
export async function stagePickedFile({ documentPicker, fileSystem }, { name, text, size }) {
  const uri = fileSystem.getCacheUri(`picked/${name}`);
  await fileSystem.writeFile(uri, text);
  documentPicker.nextFile = { uri, name, size: size ?? text.length };
  return uri;
}
