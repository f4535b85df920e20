import type { Subject } from '@winnow/contract';
import type { ViewProps } from 'react-native';

import { PhotoLayer, PhotoRegion } from '@/components/results/PhotoRegion';
import { headRegion } from '@/services/evidence/faceCrops';
import type { ComparedPhoto } from '@/types';

interface FaceImageProps extends Pick<ViewProps, 'style'> {
  photo: ComparedPhoto;
  subject: Subject;
  /** The crop from the original. Undefined while it is pending, or if the original is unavailable. */
  cropUri: string | undefined;
}

/** A square close-up of `subject`, which falls back to the thumbnail without a `cropUri`. */
export function FaceImage({ photo, subject, cropUri, style }: FaceImageProps) {
  return (
    <PhotoRegion photo={photo} region={headRegion(photo, subject)} style={style}>
      {cropUri ? <PhotoLayer uri={cropUri} cachePolicy="none" /> : null}
    </PhotoRegion>
  );
}
