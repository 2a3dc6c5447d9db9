import type {PhotoPicker} from '@/services/photoPicker';

/** The gallery is a file dialog. Like a simulator, the preview has no camera. */
export const browserPhotoPicker: PhotoPicker = {
  async pickPhoto(source) {
    if (source === 'camera') {
      return {failure: 'camera_unavailable'};
    }
    const input = Object.assign(document.createElement('input'), {type: 'file', accept: 'image/*'});
    await new Promise(resolve => {
      input.addEventListener('change', resolve);
      input.addEventListener('cancel', resolve);
      input.click();
    });
    const file = input.files?.[0];
    // A browser's FormData uploads only a real File, so the File itself becomes the LocalPhoto.
    return file
      ? {photo: Object.assign(file, {uri: URL.createObjectURL(file)})}
      : {failure: 'cancelled'};
  },

  openPermissionSettings: async () => console.info("A phone opens Tramline's permissions here."),
};
