/** The size at which the server stores an image. */
export const MAX_PHOTO_EDGE_PX = 1280;

export type PhotoSource = 'camera' | 'library';

/** A resized JPEG. `uri` is for display, and `base64` for the JSON body of an upload. */
export interface Photo {
  uri: string;
  base64: string;
  width: number;
  height: number;
}

export type PhotoResult =
  | { status: 'picked'; photo: Photo }
  | { status: 'cancelled' }
  | { status: 'denied' }
  | { status: 'failed' };

export interface PhotoPicker {
  /** Never rejects: a missing camera or an unreadable file gives `failed`. */
  pickPhoto(source: PhotoSource, maxEdgePx: number): Promise<PhotoResult>;
}
