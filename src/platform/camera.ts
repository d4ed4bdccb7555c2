import type { ComponentType, Ref } from 'react';
import type { LocalFile } from './files';

export interface QrScannerProps {
  isActive: boolean;
  isTorchOn: boolean;
  /** Called for every camera frame that holds a code. */
  onCode: (payload: string) => void;
  onError: (error: Error) => void;
}

export interface PhotoCameraHandle {
  /** Writes a temporary JPEG. The caller deletes it with `Files.deleteFile`. */
  capturePhoto: () => Promise<LocalFile>;
}

export interface PhotoCameraProps {
  ref: Ref<PhotoCameraHandle>;
  /** `face` captures a small frame that uploads quickly on mobile data. */
  purpose: 'face' | 'portrait';
  isTorchOn: boolean;
  onError: (error: Error) => void;
}

/** Both components fill their parent and draw no controls. */
export interface Camera {
  QrScanner: ComponentType<QrScannerProps>;
  PhotoCamera: ComponentType<PhotoCameraProps>;
  /** Resolves to a square JPEG, or to null when the user cancels. */
  cropSquare: (photo: LocalFile) => Promise<LocalFile | null>;
  /** Resolves to a square JPEG, or to null when the user cancels. */
  pickSquareFromLibrary: () => Promise<LocalFile | null>;
}
