import type { UnitBox } from '@winnow/contract';
import type { ComponentType } from 'react';

import type {
  Appearance,
  DetectedFace,
  EntitlementStatus,
  ImageFile,
  Original,
  PickedPhoto,
  Size,
} from '@/types';

import type { Gpu } from './enhance/gpu';

export type GalleryAccess = 'granted' | 'limited' | 'denied';

export interface Gallery {
  /** Asks to read photos, unless the user has already answered. Picking works without it. */
  requestAccess(): Promise<GalleryAccess>;
  /** Opens the system picker. Empty if the user cancels. */
  pick(): Promise<PickedPhoto[]>;
  /** A present original's `uri` can be shown, decoded and shared. */
  locate(assetId: string): Promise<Original>;
  /** Adds a JPEG to the gallery as a new item, asking for add-only access if needed. */
  save(uri: string): Promise<{ status: 'saved'; uri: string } | { status: 'denied' }>;
  /** Calls back whenever items may have changed. Returns the way to stop. */
  subscribe(listener: () => void): () => void;
}

/** Temporary files go by URI. Kept ones go by relative path, because the app's folder can move. */
export interface Files {
  writeTemporary(bytes: Uint8Array<ArrayBuffer>, mimeType: string): Promise<string>;
  /** Deletes a temporary file, if it is still there. */
  discard(uri: string): Promise<void>;
  /** Deletes every temporary file, those of the picker and of `Imaging` included. */
  sweep(): Promise<void>;
  /** Adds a temporary JPEG to a multipart body. */
  attach(form: FormData, field: string, uri: string): Promise<void>;

  /** Copies a temporary file to a path under `thumbnails/` or `originals/`. */
  keep(uri: string, path: string): Promise<void>;
  locate(path: string): Promise<{ uri: string; bytes: number } | null>;
  /** The names directly inside a folder. */
  list(folder: string): Promise<string[]>;
  /** Deletes a kept file or a whole folder, if it is there. */
  remove(path: string): Promise<void>;
}

export interface CopySpec {
  /** Longest side in pixels. A smaller photo keeps its size. */
  side: number;
  /** JPEG quality, from 0 to 1. */
  quality: number;
  /** The part of the photo to copy, if not all of it. */
  region?: UnitBox;
}

/** An upright photo in memory. */
export interface DecodedImage extends Size {
  /** Writes a temporary JPEG with no metadata and with transparency on white. Fastest largest first. */
  saveCopy(spec: CopySpec): Promise<ImageFile>;
  release(): void;
}

export interface Imaging {
  /** Rejects if the platform cannot read the photo. */
  decode(uri: string): Promise<DecodedImage>;
}

export interface Secrets {
  get(name: string): Promise<string | null>;
  set(name: string, value: string): Promise<void>;
}

export type FaceCheckResult = { status: 'checked'; faces: DetectedFace[] } | { status: 'unavailable' };

export interface FaceCheck {
  /** The size and JPEG quality of the `image` to pass to `detect`. */
  inputSpec: CopySpec;
  detect(image: ImageFile): Promise<FaceCheckResult>;
}

export interface Sharing {
  /** Opens the share sheet for a file or a gallery item, and resolves when it closes. */
  share(uri: string, mimeType: string): Promise<void>;
  /** Shares a temporary JPEG, and deletes it once the receiving app has had its chance to read it. */
  shareAndDiscard(uri: string): Promise<void>;
}

export interface System {
  /** On a phone a change reloads the app, after the writes to storage that have begun. */
  setDirection(direction: 'ltr' | 'rtl'): Promise<void>;
  /** Applies the colour scheme to system UI, such as the keyboard, the picker and the share sheet. */
  setAppearance(appearance: Appearance): void;
  /** Queues `text` for the screen reader, after its current speech. */
  announce(text: string): void;
  openSettings(): Promise<void>;
}

export interface LicenseCheck {
  status: Exclude<EntitlementStatus, 'none'>;
  /** ISO time, or null for a licence with no end. */
  validUntil: string | null;
}

export interface EntitlementService {
  /** Rejects when it gets no answer. `invalid` is only for a key that the provider turned down. */
  checkLicense(key: string): Promise<LicenseCheck>;
  /** Opens the checkout page in the browser. */
  startCheckout(email: string): Promise<void>;
}

/** A banner that sizes itself. The app mounts it on the free tier only. */
export type AdSlot = ComponentType;

export interface DeviceServices {
  gallery: Gallery;
  files: Files;
  imaging: Imaging;
  gpu: Gpu;
  secrets: Secrets;
  faces: FaceCheck;
  sharing: Sharing;
  system: System;
}

/** All that an entry point hands to the app. Without a provider there are no purchases, or no banner. */
export interface Services extends DeviceServices {
  entitlement?: EntitlementService;
  AdSlot?: AdSlot;
}
