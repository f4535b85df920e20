import type { ModelSpec } from './spec';
import * as bodies from './specs/bodies';
import * as faces from './specs/faces';
import * as retouch from './specs/retouch';
import * as scene from './specs/scene';

export const MODELS: ModelSpec[] = Object.values({ ...faces, ...bodies, ...scene, ...retouch });
