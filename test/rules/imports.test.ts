import { collection, doc, getDoc, getDocs, query, where } from 'firebase/firestore';
import { setUpRulesProject } from './environment';

const { listAllowedRoles } = setUpRulesProject({
  'expenses/staged': { groupId: 'unpublished' },
  'settlements/staged': { groupId: 'unpublished' },
});

describe.each(['expenses', 'settlements'])('staged %s of an unpublished group', (name) => {
  test('cannot be read by id', async () => {
    expect(await listAllowedRoles((db) => getDoc(doc(db, name, 'staged')))).toEqual([]);
  });

  test('cannot be queried', async () => {
    const filter = where('groupId', '==', 'unpublished');
    expect(await listAllowedRoles((db) => getDocs(query(collection(db, name), filter)))).toEqual([]);
  });
});
