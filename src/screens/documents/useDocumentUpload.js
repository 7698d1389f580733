import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRunAction, useToast } from '../../components';
import { useFileTransfer } from '../../hooks/useFileTransfer';
import { useServices } from '../../hooks/useServices';
import { DOCUMENT_MIME_TYPES, MAX_DOCUMENT_MEGABYTES, MEGABYTE } from '../../lib/documents';

/** One upload at a time. A failed one keeps its file and fields, so that it can be repeated. */
export function useDocumentUpload() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { documents } = useServices();
  const { uploadFile } = useFileTransfer();
  const runAction = useRunAction();
  const showToast = useToast();
  const [pickedFile, setPickedFile] = useState(null);
  const [upload, setUpload] = useState(null);

  async function pickFile() {
    const file = await documents.pickDocument(DOCUMENT_MIME_TYPES);
    if (file?.size > MAX_DOCUMENT_MEGABYTES * MEGABYTE) {
      const message = t('documents.upload.tooLarge', { limit: MAX_DOCUMENT_MEGABYTES });
      showToast(message, { tone: 'danger' });
    } else {
      setPickedFile(file);
    }
  }

  async function startUpload({ file, fields }) {
    const onProgress = (progress) => setUpload({ file, fields, progress });
    onProgress(0);
    try {
      await uploadFile({
        path: '/documents',
        file,
        fields,
        onProgress,
        invalidatesTags: ['documents'],
      });
      setUpload(null);
      showToast(t('documents.upload.done'));
    } catch (error) {
      setUpload({ file, fields, progress: 0, errorMessage: error.message });
      // The upload continues after the user has left the screen.
      if (!navigation.isFocused()) {
        showToast(t('documents.upload.failed', { title: fields.title }), { tone: 'danger' });
      }
    }
  }

  return {
    pickedFile,
    pickFile: () => runAction(pickFile),
    discardFile: () => setPickedFile(null),
    upload,
    startUpload,
    dismissUpload: () => setUpload(null),
  };
}
