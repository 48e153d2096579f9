import { unwrap } from '@/dev/scenario/person';
import { createMirroredStore } from '@/dev/standins/mediaStore';
import { describeMediaContract } from '../support/mediaContract';
import { createMemoryFiles } from '../support/receiptFiles';
import { testWorld } from '../support/world';

describeMediaContract(testWorld(), (person) =>
  createMirroredStore(createMemoryFiles(), async (endpoint, input) =>
    unwrap(await person.call(endpoint, input)),
  ),
);
