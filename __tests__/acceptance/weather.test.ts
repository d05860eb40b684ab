import { screen } from '@testing-library/react-native';
import { createTestBurn } from '../../test/burnHelpers';
import { openBurnLog } from '../../test/burnSteps';
import { TEST_COORDINATES } from '../../test/fakeServices';
import { createTestUnit } from '../../test/testDevice';
import { createWeatherDevice } from '../../test/weatherHelpers';

test('check 10: the burn log asks for manual entry when the weather service fails', async () => {
  const device = await createWeatherDevice({ isFailing: true });
  const unit = await createTestUnit(device, TEST_COORDINATES);
  await createTestBurn(device, unit.id);

  await openBurnLog(device);

  expect(await screen.findByText('Live weather unavailable — enter manually')).toBeOnTheScreen();
});
