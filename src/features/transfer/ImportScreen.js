import Button from '../../components/Button';
import LoadingState from '../../components/LoadingState';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import ExportSection from './ExportSection';
import ImportPreview from './ImportPreview';
import ImportSources from './ImportSources';
import ReadingProgress from './ReadingProgress';
import { useImportFile } from './useImportFile';
import { useSaveImport } from './useSaveImport';

const ImportScreen = () => {
  const { isPicking, fileName, fraction, preview, errorMessage, chooseFile, closeFile } =
    useImportFile();
  const { isSaving, saveImport } = useSaveImport();

  if (isSaving) {
    return (
      <Screen title="Import" subtitle={fileName}>
        <LoadingState message="Saving your solves…" />
      </Screen>
    );
  }
  if (preview) {
    return (
      <ImportPreview
        fileName={fileName}
        preview={preview}
        onImport={saveImport}
        onCancel={closeFile}
      />
    );
  }
  if (fileName) {
    return <ReadingProgress fileName={fileName} fraction={fraction} onCancel={closeFile} />;
  }

  // The key resets the scroll position, so that a new error is in view.
  return (
    <Screen
      key={errorMessage}
      title="Import and export"
      footer={
        <Button
          icon="file-import-outline"
          label="Choose a file to import"
          isBusy={isPicking}
          onPress={chooseFile}
        />
      }
    >
      {errorMessage && (
        <Notice isAlert tone="danger" title="Nothing was imported" message={errorMessage} />
      )}
      <ImportSources />
      <ExportSection />
    </Screen>
  );
};

export default ImportScreen;
