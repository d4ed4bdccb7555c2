import type { ReactElement } from 'react';
import type { LocalFile } from '../../../src/platform/files';
import { createLocalFile } from '../../api/local-file';
import type { DeviceController } from '../../stand-ins/device-controller';

interface FileInputProps {
  label: string;
  accept: string;
  onSelect: (file: LocalFile) => void;
}

function FileInput({ label, accept, onSelect }: FileInputProps): ReactElement {
  async function readFile(file: File | undefined): Promise<void> {
    if (file) {
      const content = new Uint8Array(await file.arrayBuffer());
      onSelect(createLocalFile(file.name, file.type, content));
    }
  }

  return (
    <label>
      {label}
      <input
        type="file"
        accept={accept}
        onChange={event => readFile(event.target.files?.[0])}
      />
    </label>
  );
}

export function FileSection({
  controller,
}: {
  controller: DeviceController;
}): ReactElement {
  return (
    <section>
      <h2>Camera and pickers</h2>
      <FileInput
        label="Next photo"
        accept="image/jpeg"
        onSelect={photo =>
          controller.setState({ cameraPhoto: photo, libraryPhoto: photo })
        }
      />
      <FileInput
        label="Next spreadsheet"
        accept=".csv,.xlsx"
        onSelect={spreadsheet => controller.setState({ spreadsheet })}
      />
    </section>
  );
}
