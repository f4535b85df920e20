import FaceDetection, { type FaceDetectionOptions } from '@react-native-ml-kit/face-detection';

import { logFailure } from '@/utils/logFailure';

import { FACE_CHECK_COPY } from '../copies';
import type { FaceCheck } from '../types';

const OPTIONS: FaceDetectionOptions = {
  performanceMode: 'accurate',
  classificationMode: 'all',
  // A share of the photo's width. The default of 0.1 misses most faces in a group.
  minFaceSize: 0.03,
};

export const faces: FaceCheck = {
  inputSpec: FACE_CHECK_COPY,
  async detect({ uri, width, height }) {
    try {
      const found = await FaceDetection.detect(uri, OPTIONS);
      return {
        status: 'checked',
        faces: found.map(({ frame, ...face }) => ({
          box: {
            x: frame.left / width,
            y: frame.top / height,
            width: frame.width / width,
            height: frame.height / height,
          },
          leftEyeOpen: face.leftEyeOpenProbability ?? null,
          rightEyeOpen: face.rightEyeOpenProbability ?? null,
          smiling: face.smilingProbability ?? null,
        })),
      };
    } catch (error) {
      logFailure('The face check')(error);
      return { status: 'unavailable' };
    }
  },
};
