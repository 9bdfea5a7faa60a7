import {expect, test} from '../support';
import {openStartedCall, readMediaStats} from '../support/video';

test('a relay-only call passes through coturn with the credentials of the server', async ({
  practice,
  createApiClient,
  openApp,
}) => {
  const {patient, gp} = await openStartedCall({
    practice,
    createApiClient,
    openApp,
  });

  for (const page of [patient, gp]) {
    await expect
      .poll(async () => (await readMediaStats(page)).candidateTypes)
      .toEqual(['relay', 'relay']);
  }
});
