// What the rest of the server uses of this folder. It is loaded on demand, by `load.ts`.
export { cameraPreviewIn } from './cameraPreview';
export { thumbnailOfFrame, thumbnailOfPhoto } from './image';
export { lookOf } from './pictures';
export { processFile } from './processFile';
