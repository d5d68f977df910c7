import { formatCount } from '../../domain/labels.js';
import { MAX_PDF_PHOTO_COUNT } from '../../services/pdf/exportPdf.js';
import { NoticeSheet } from './NoticeSheet.js';

function describeOmissions({ omittedEntryCount, omittedPhotoCount }) {
  const omissions = [
    omittedEntryCount > 0 && formatCount(omittedEntryCount, 'note'),
    omittedPhotoCount > 0 && formatCount(omittedPhotoCount, 'photo'),
  ].filter(Boolean);
  if (omissions.length === 0) return null;
  return {
    title: 'Something was left out',
    message: `${omissions.join(' and ')} could not be read on this phone. Everything else is in your PDF.`,
  };
}

function describeResult(result) {
  switch (result?.status) {
    case 'shared':
      return describeOmissions(result);
    case 'tooManyPhotos':
      return {
        title: 'Too many photos for one PDF',
        message: `These dates have ${result.photoCount} photos, and one PDF holds ${MAX_PDF_PHOTO_COUNT}. You can choose fewer dates, or leave photos out.`,
      };
    case 'tooLarge':
      return {
        title: 'Too much for one PDF',
        message:
          'These dates hold more than one file can. You can choose fewer dates, or leave photos out.',
      };
    case 'failed':
      return {
        title: 'The PDF could not be made',
        message: 'Your notes are safe. You can try again, perhaps with fewer dates or no photos.',
      };
    default:
      return null;
  }
}

/** Explains an export that did not go fully as asked. A complete one needs no message. */
export function ExportResultSheet({ result, onClose }) {
  return <NoticeSheet notice={describeResult(result)} onClose={onClose} />;
}
