import { useState } from 'react';
import { useForm } from 'react-hook-form';

import ImportPreviewStep from '../components/peopleImport/ImportPreviewStep';
import ImportResultStep from '../components/peopleImport/ImportResultStep';
import ImportSourceStep from '../components/peopleImport/ImportSourceStep';
import { useImportPreview } from '../hooks/useImportPreview';

/** The steps share one route, because the file's bytes cannot be navigation params. */
const ImportPeopleScreen = () => {
  const { control } = useForm({ defaultValues: { pastedText: '' } });
  const loader = useImportPreview();
  const [result, setResult] = useState(null);

  if (result) return <ImportResultStep result={result} />;
  if (loader.preview) return <ImportPreviewStep loader={loader} onImported={setResult} />;
  return <ImportSourceStep control={control} loader={loader} />;
};

export default ImportPeopleScreen;
