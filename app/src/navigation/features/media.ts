import { UploadTask } from '../../screens/media/UploadTask';
import type { Feature } from '../feature';

export const mediaFeature: Feature = { SessionTask: UploadTask };
