import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { DeferredBody, FirstFrameProvider } from '../../src/shared/components/layout/DeferredBody';

function createScreen(bodyText) {
  return (
    <FirstFrameProvider>
      <Text>Header</Text>
      <DeferredBody key={bodyText}>
        <Text>{bodyText}</Text>
      </DeferredBody>
    </FirstFrameProvider>
  );
}

test('the first frame has the header without the body', () => {
  render(createScreen('Body'));

  expect(screen.getByText('Header')).toBeOnTheScreen();
  expect(screen.queryByText('Body')).toBeNull();
});

test('the body follows the first frame', async () => {
  render(createScreen('Body'));

  expect(await screen.findByText('Body')).toBeOnTheScreen();
});

test('a body that mounts in an open screen renders at once', async () => {
  render(createScreen('Step 1'));
  await screen.findByText('Step 1');

  screen.rerender(createScreen('Step 2'));

  expect(screen.getByText('Step 2')).toBeOnTheScreen();
});
