import type { Subject } from '@winnow/contract';
import type { ViewProps } from 'react-native';

import { PhotoLayer, PhotoRegion } from '@/components/results/PhotoRegion';
import type { CropsByPhoto } from '@/hooks/useFaceCrops';
import { headRegion } from '@/services/evidence/faceCrops';
import type { ComparedPhoto } from '@/types';

interface FaceImageProps extends Pick<ViewProps, 'style'> {
  photo: ComparedPhoto;
  subject: Subject;
  crops: CropsByPhoto;
}

/** A square close-up: at once from the thumbnail, then sharp where the original has given a crop. */
export function FaceImage({ photo, subject, crops, style }: FaceImageProps) {
  const cropUri = crops[photo.id]?.get(subject.person);
  return (
    <PhotoRegion photo={photo} region={headRegion(photo, subject)} style={style}>
      {cropUri ? <PhotoLayer uri={cropUri} /> : null}
    </PhotoRegion>
  );
}
