import {fireEvent, render, screen} from '@testing-library/react-native';
import {Avatar} from './Avatar';
import {PhotoLoaderContext} from './PhotoLoaderContext';

function buildAvatar(photoKey, retryKey = 'first') {
  return (
    <PhotoLoaderContext value={{buildSource: uri => ({uri}), retryKey}}>
      <Avatar player={{profileId: 'ana', displayName: 'Ana Ribeiro', photoKey}} />
    </PhotoLoaderContext>
  );
}

function queryPhoto() {
  return screen.queryByTestId('avatar-photo', {includeHiddenElements: true});
}

it('uncovers the initials when the photo fails to load', () => {
  render(buildAvatar('photo-1'));

  fireEvent(queryPhoto(), 'error');

  expect(queryPhoto()).toBeNull();
});

it.each([
  ['photo-1', 'second'],
  ['photo-2', 'first'],
])('requests %s after a failure, with the %s retryKey', (photoKey, retryKey) => {
  render(buildAvatar('photo-1'));
  fireEvent(queryPhoto(), 'error');

  screen.rerender(buildAvatar(photoKey, retryKey));

  expect(queryPhoto()).toHaveProp('source', {uri: photoKey});
});

it.each(['photo-2', null])('unmounts the previous image when photoKey becomes %s', photoKey => {
  render(buildAvatar('photo-1'));
  const previousPhoto = queryPhoto();

  screen.rerender(buildAvatar(photoKey));

  expect(previousPhoto).not.toBeOnTheScreen();
});
