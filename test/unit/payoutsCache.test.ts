import { saveOwnPayouts } from '@/core/payouts/api';
import { personOf } from '@/core/people/roster';
import { buildExternalIbanCommand, buildOwnPayoutsCommand, SAMPLE_IBANS } from '@/dev/demo/payouts';
import { getOwnReference, getParticipantReference, selectPayoutDetails } from '@/lib/payouts/cache';
import { openPayouts } from '@/lib/payouts/open';
import { createSimulation } from './simulation/setup';

const MAX_RETRY_DELAY_MS = 60_000;

async function restartDevice(device) {
  device.disposers?.forEach((dispose) => dispose());
  device.disposers = [];
  await device.restart(async (engine) => {
    device.payouts = await openPayouts({ engine, onClose: (dispose) => device.disposers.push(dispose) });
  });
}

const readDetails = (device, reference) =>
  selectPayoutDetails(device.payouts.cache.getState(), device.getOutboxItems(), reference);
const readOwnDetails = (device) =>
  readDetails(device, getOwnReference(device.engine.account.store.getState().user));
const getPerson = (device, participantId) => personOf(device.getLedgers()[0].group, participantId);
const readPersonDetails = (device, participantId) =>
  readDetails(device, getParticipantReference(getPerson(device, participantId)));

/** Starts three synced devices. Ada has saved an Italian IBAN. */
async function startDevices() {
  const { scheduler, ada, group, devices } = await createSimulation();
  async function syncDevices(afterEachTask?) {
    await scheduler.drainTasks(afterEachTask);
    await scheduler.advanceTime(MAX_RETRY_DELAY_MS);
    await scheduler.drainTasks(afterEachTask);
  }
  await ada.run(buildOwnPayoutsCommand({ iban: SAMPLE_IBANS.IT }));
  for (const device of devices) await restartDevice(device);
  await syncDevices();
  const [adaPhone, adaTablet, benPhone] = devices;
  return { ada, adaId: group.idOf(ada), group, adaPhone, adaTablet, benPhone, syncDevices };
}

test('a member’s IBAN is available after an offline restart', async () => {
  const { adaId, benPhone } = await startDevices();
  benPhone.network.connected = false;
  await restartDevice(benPhone);
  expect(readPersonDetails(benPhone, adaId).iban).toBe(SAMPLE_IBANS.IT);
});

test('an external person’s IBAN is prefetched', async () => {
  const { ada, group, benPhone, syncDevices } = await startDevices();
  await ada.run(buildExternalIbanCommand(group, 'Cy', SAMPLE_IBANS.ES));
  await syncDevices();
  expect(readPersonDetails(benPhone, group.idOf('Cy')).iban).toBe(SAMPLE_IBANS.ES);
});

test('a changed IBAN is withheld from the new version’s arrival until it is refetched', async () => {
  const { ada, adaId, benPhone, syncDevices } = await startDevices();
  const initialVersion = getPerson(benPhone, adaId).payoutVersion;
  const observedIbans = new Set();
  await ada.run(buildOwnPayoutsCommand({ iban: SAMPLE_IBANS.DE }));
  await syncDevices(() => {
    if (getPerson(benPhone, adaId).payoutVersion > initialVersion)
      observedIbans.add(readPersonDetails(benPhone, adaId)?.iban);
  });
  expect([...observedIbans]).toEqual([undefined, SAMPLE_IBANS.DE]);
});

test('a failed fetch is retried', async () => {
  const { ada, adaId, benPhone, syncDevices } = await startDevices();
  jest
    .spyOn(benPhone.engine.remote, 'call')
    .mockResolvedValueOnce({ ok: false, error: { code: 'serverFault' } });
  await ada.run(buildOwnPayoutsCommand({ iban: SAMPLE_IBANS.DE }));
  await syncDevices();
  expect(readPersonDetails(benPhone, adaId).iban).toBe(SAMPLE_IBANS.DE);
});

test('current details are not fetched again after a restart or a new expense', async () => {
  const { ada, group, benPhone, syncDevices } = await startDevices();
  const requestCount = benPhone.network.requestTimes.length;
  await restartDevice(benPhone);
  await group.addExpense(ada);
  await syncDevices();
  expect(benPhone.network.requestTimes).toHaveLength(requestCount);
});

test('the details of a member who leaves are deleted from other devices', async () => {
  const { ada, group, benPhone, syncDevices } = await startDevices();
  await ada.run({ type: 'person.leave', groupId: group.id });
  await syncDevices();
  expect(benPhone.payouts.cache.getState()).toEqual({});
});

test('details saved offline are shown at once', async () => {
  const { adaPhone, syncDevices } = await startDevices();
  adaPhone.network.connected = false;
  void adaPhone.engine.enqueue(saveOwnPayouts, buildOwnPayoutsCommand({ iban: SAMPLE_IBANS.FR }));
  await syncDevices();
  expect(readOwnDetails(adaPhone).iban).toBe(SAMPLE_IBANS.FR);
});

test('the saving device shows the new details without a gap', async () => {
  const { adaPhone, syncDevices } = await startDevices();
  const observedIbans = new Set();
  void adaPhone.engine.enqueue(saveOwnPayouts, buildOwnPayoutsCommand({ iban: SAMPLE_IBANS.FR }));
  await syncDevices(() => observedIbans.add(readOwnDetails(adaPhone)?.iban));
  expect([...observedIbans]).toEqual([SAMPLE_IBANS.FR]);
});

test('a save reaches the account’s other device', async () => {
  const { adaPhone, adaTablet, syncDevices } = await startDevices();
  void adaPhone.engine.enqueue(saveOwnPayouts, buildOwnPayoutsCommand({ iban: SAMPLE_IBANS.FR }));
  await syncDevices();
  expect(readOwnDetails(adaTablet).iban).toBe(SAMPLE_IBANS.FR);
});
