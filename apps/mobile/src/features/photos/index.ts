export { FormPhotoField } from "./FormPhotoField";
export {
  useParentPhoto,
  usePhotoLibrary,
  usePhotoSource,
  usePhotoUploads,
  useUpload,
} from "./hooks";
export { photoChoiceSchema, useSavePhoto } from "./photoChoice";
export { usePhotoPicker } from "./usePhotoPicker";
