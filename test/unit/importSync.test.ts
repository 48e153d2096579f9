import { ROW_KINDS } from '@/core/model/rows';
import { unwrap } from '@/dev/scenario/person';
import { uploadImport } from '@/lib/imports/upload';
import { followRows } from '@/lib/sync/follow';
import { PAGE_SIZE } from '@/lib/sync/queries';
import { Replica } from '@/lib/sync/replica';
import { buildRequest, generateSplitwiseCsv } from '../support/importFixtures';
import { createMemoryWorld } from '../support/memoryWorld';

function downloadRows(world, replica, kind) {
  const remote = {
    listen(query, observer) {
      void world.query(query).then(observer.next);
      return () => {};
    },
  };
  return new Promise<void>((resolve) => {
    function handlePage(page) {
      replica.receivePage(kind, page);
      if (page.isLastPage) resolve();
    }
    followRows(remote, {
      kind,
      groupId: replica.group.id,
      afterSeq: 0,
      pageSize: PAGE_SIZE,
      onPage: handlePage,
    });
  });
}

test('a device downloads a consistent replica of an import with several chunks', async () => {
  const world = createMemoryWorld();
  const anna = await world.person('Anna', { pro: true });
  const { groupId } = unwrap(await uploadImport(anna, buildRequest(generateSplitwiseCsv(1100))));
  const replica = new Replica(await world.require(`groups/${groupId}`));

  for (const kind of ROW_KINDS) await downloadRows(world, replica, kind);

  expect(replica.complete).toBe(true);
  expect(replica.hasConsistentNets()).toBe(true);
});
