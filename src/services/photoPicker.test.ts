import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {nativePhotoPicker} from './photoPicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

it.each([
  ['camera', launchCamera],
  ['gallery', launchImageLibrary],
])('returns the file from the %s', async (source, launchPicker) => {
  launchPicker.mockResolvedValueOnce({assets: [{uri: 'file:///cache/1.jpg', type: 'image/jpg'}]});

  expect(await nativePhotoPicker.pickPhoto(source)).toEqual({
    photo: {uri: 'file:///cache/1.jpg', name: 'photo', type: 'image/jpg'},
  });
});

it.each([
  [{errorCode: 'permission'}, 'permission'],
  [{errorCode: 'camera_unavailable'}, 'camera_unavailable'],
  [{errorCode: 'others'}, 'others'],
  [{didCancel: true}, 'cancelled'],
  [{assets: []}, 'cancelled'],
])('reports the response %j as %s', async (response, expectedFailure) => {
  launchCamera.mockResolvedValueOnce(response);

  expect(await nativePhotoPicker.pickPhoto('camera')).toEqual({failure: expectedFailure});
});
