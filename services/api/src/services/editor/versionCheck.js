import { ApiError } from '../../errors.js';

/** @param {number | undefined} editedVersion Undefined skips the check. */
export function assertCurrentVersion(storedRecord, editedVersion) {
  if (editedVersion !== undefined && editedVersion !== storedRecord.version) {
    const message = `version must be ${storedRecord.version}, received ${editedVersion}`;
    throw new ApiError(409, 'version_conflict', message);
  }
}
