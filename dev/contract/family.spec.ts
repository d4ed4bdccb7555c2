import { readData } from '../api/client';
import { describeContract, expect } from './contract-test';

/** Picks up two passengers, of whom the first is linked to the family account. */
async function pickUpLinkedPassenger(organisation) {
  const run = await organisation.createTrip();
  const [passenger, otherPassenger] = run.passengers;
  const familyMember = await organisation.createFamilyMember([passenger]);
  await run.startTrip();
  await run.pickUp(passenger);
  await run.pickUp(otherPassenger);
  const { api } = await familyMember.getSession();
  return { api, passenger };
}

describeContract(test => {
  test('the status holds only the linked passenger', async ({
    organisation,
  }) => {
    const { api, passenger } = await pickUpLinkedPassenger(organisation);

    const { passengers } = await readData(api.GET('/family/status'));

    expect(passengers).toMatchObject([
      {
        id: passenger.id,
        rides: [{ status: 'PickedUp', tripState: 'InProgress' }],
      },
    ]);
  });

  test('a pickup gives a notice to the linked family only', async ({
    organisation,
  }) => {
    const { api, passenger } = await pickUpLinkedPassenger(organisation);

    const actual = await readData(api.GET('/notices'));

    expect(actual).toMatchObject({
      items: [{ kind: 'pickedUp', passengerId: passenger.id }],
      unreadCount: 1,
    });
  });

  test('a notice can be marked as read', async ({ organisation }) => {
    const { api } = await pickUpLinkedPassenger(organisation);
    const { items } = await readData(api.GET('/notices'));

    await readData(
      api.POST('/notices/read', { body: { noticeIds: [items[0].id] } }),
    );

    expect((await readData(api.GET('/notices'))).unreadCount).toBe(0);
  });
});
