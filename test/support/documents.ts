/** Returns the path and data of every document in the emulated `world`. */
export async function readAllDocuments(world) {
  const collections = await world.firestore.listCollections();
  const snapshots = await Promise.all(collections.map((collection) => collection.get()));
  return snapshots.flatMap(({ docs }) => docs.map((doc) => ({ path: doc.ref.path, data: doc.data() })));
}
