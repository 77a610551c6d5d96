import { useState } from 'react';

import { ApiError } from '../services/ApiError';
import { usePreviewImportMutation } from '../store/endpoints/peopleApi';
import { createTextFile, describeImportError, readImportFile } from '../utils/peopleImport';
import { useDeviceServices } from './useDeviceServices';

/**
 * Loads the dry run of an import. `preview` is the server's result with the `fileName`, `bytes` and
 * `sendInvitations` that produced it, so that the import sends exactly what was previewed.
 * `pendingInput` names the request in progress: 'file', 'text' or 'invitations'.
 */
export const useImportPreview = () => {
  const { filePicker } = useDeviceServices();
  const [previewImport] = usePreviewImportMutation();
  const [preview, setPreview] = useState(null);
  const [{ pendingInput, error }, setRequest] = useState({});

  const trackRequest = async (input, sendRequest) => {
    setRequest({ pendingInput: input });
    try {
      await sendRequest();
      setRequest({});
    } catch (rejection) {
      setRequest({ error: rejection });
    }
  };

  const fetchPreview = async ({ fileName, bytes }, sendInvitations) => {
    const result = await previewImport({ bytes, sendInvitations }).unwrap();
    if (result.rows.length === 0) {
      throw new ApiError({ code: 'import_empty', message: 'rows is empty' });
    }
    return { ...result, fileName, bytes, sendInvitations };
  };

  const loadSource = async (file) => ({ fileName: file.name, bytes: await readImportFile(file) });

  const pickSource = async () => {
    try {
      const file = await filePicker.pickFile();
      return file && (await loadSource(file));
    } catch (rejection) {
      if (rejection instanceof ApiError) throw rejection;
      throw new ApiError({ code: 'file_unavailable', message: rejection.message });
    }
  };

  return {
    preview,
    pendingInput,
    errorMessage: error && describeImportError(error),
    previewFile: () =>
      trackRequest('file', async () => {
        const source = await pickSource();
        if (source) setPreview(await fetchPreview(source, true));
      }),
    previewText: (text) =>
      trackRequest('text', async () => {
        const source = await loadSource(createTextFile(text));
        setPreview(await fetchPreview(source, true));
      }),
    setSendInvitations: (sendInvitations) =>
      trackRequest('invitations', async () => {
        const nextPreview = await fetchPreview(preview, sendInvitations);
        // The user may have gone back to the first step during the request.
        setPreview((current) => (current === preview ? nextPreview : current));
      }),
    clearPreview: () => {
      setPreview(null);
      setRequest({});
    },
  };
};
